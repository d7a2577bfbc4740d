export function CoachMenuCard(): null {
  return null;
}
