export function createTripServices() {
  return {};
}
