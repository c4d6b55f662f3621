export function PromotionMoment(): null {
  return null;
}
