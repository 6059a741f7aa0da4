export function StickerCelebration() {
  return null;
}
