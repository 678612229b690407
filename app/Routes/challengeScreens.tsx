import { BlockedPeopleScreen } from '@Screens/Challenges/BlockedPeopleScreen';
import { ChallengesScreen } from '@Screens/Challenges/ChallengesScreen';
import { JoinChallengeScreen } from '@Screens/Challenges/JoinChallengeScreen';
import { LeaderboardScreen } from '@Screens/Challenges/LeaderboardScreen';
import { NewChallengeScreen } from '@Screens/Challenges/NewChallengeScreen';
import { HealthScreen } from '@Screens/Health/HealthScreen';

import { Stack } from './Stack';

export const challengeScreens = (
  <>
    <Stack.Screen name="Challenges" component={ChallengesScreen} />
    <Stack.Screen name="NewChallenge" component={NewChallengeScreen} />
    <Stack.Screen name="JoinChallenge" component={JoinChallengeScreen} />
    <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <Stack.Screen name="Health" component={HealthScreen} />
  </>
);
