/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

export async function handOverFile(name: string, chunks: Uint8Array<ArrayBuffer>[]): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: 'application/octet-stream' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
