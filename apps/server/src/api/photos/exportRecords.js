export async function exportPhotos() {
  return {};
}
