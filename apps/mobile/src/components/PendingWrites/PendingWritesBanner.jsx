export function PendingWritesBanner() {
  return null;
}
