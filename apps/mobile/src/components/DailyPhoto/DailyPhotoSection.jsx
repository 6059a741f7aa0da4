export function DailyPhotoSection() {
  return null;
}
