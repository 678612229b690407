export function ChallengesSection(): React.ReactNode {
  return null;
}
