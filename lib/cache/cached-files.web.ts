// A browser keeps no copy of a file that is picked or saved.

export function deleteCachedFiles(): void {}

export function deletePickedFiles(): void {}
