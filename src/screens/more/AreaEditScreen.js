export function AreaEditScreen() {
  return null;
}
