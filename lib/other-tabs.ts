/** A phone runs one copy of the app, so nothing else changes what it has stored. */
export function watchOtherTabs(_onChange: () => void): () => void {
  return () => {};
}
