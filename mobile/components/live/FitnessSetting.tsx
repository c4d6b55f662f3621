export function FitnessSetting(): null {
  return null;
}
