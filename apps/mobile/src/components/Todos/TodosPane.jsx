export function TodosPane() {
  return null;
}
