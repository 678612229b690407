export type ChallengeRouteParams = {
  Challenges: undefined;
  NewChallenge: undefined;
  JoinChallenge: { inviteCode: string } | undefined;
  Leaderboard: { challengeId: string; isNewMember?: boolean };
  BlockedPeople: undefined;
  Health: { wasDenied: boolean } | undefined;
};
