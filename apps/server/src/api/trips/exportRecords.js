export async function exportTrips() {
  return {};
}
