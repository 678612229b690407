import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@Components/ListRow';
import { Section } from '@Components/Section';
import { useAccount } from '@Hooks/useAccount';

export function ChallengesSection(): React.ReactNode {
  const navigation = useNavigation();
  const { account } = useAccount();

  return (
    <Section title="Activity">
      <ListRow
        icon="trophy-outline"
        title="Challenges"
        subtitle="With coworkers and friends"
        onPress={() => navigation.navigate('Challenges')}
      />
      <ListRow
        icon="heart-outline"
        title="Health connection"
        subtitle="Steps and active calories"
        onPress={() => navigation.navigate('Health')}
      />
      {account && (
        <ListRow
          icon="ban-outline"
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      )}
    </Section>
  );
}
