export function createMemoryMediaStore() {
  return {};
}
