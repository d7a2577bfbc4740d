export function ChallengesMenuCard(): null {
  return null;
}
