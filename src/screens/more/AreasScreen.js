export function AreasScreen() {
  return null;
}
