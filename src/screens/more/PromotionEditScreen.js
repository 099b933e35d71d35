export function PromotionEditScreen() {
  return null;
}
