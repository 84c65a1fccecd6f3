/** Calls back when another tab has changed what the browser stores. Returns the function that stops. */
export function watchOtherTabs(onChange: () => void): () => void {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}
