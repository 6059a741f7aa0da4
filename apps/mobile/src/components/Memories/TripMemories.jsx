export function TripMemories() {
  return null;
}
