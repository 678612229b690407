export type ChallengeRouteParams = { Challenges: undefined };
