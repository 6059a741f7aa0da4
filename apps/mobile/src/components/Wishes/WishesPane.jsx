export function WishesPane() {
  return null;
}
