export async function eventInputs() {
  return {};
}
