import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';

import { ListRow } from '@Components/ListRow';
import { Section } from '@Components/Section';
import { useAccount } from '@Hooks/useAccount';
import { useSyncSummary } from '@Hooks/useSyncSummary';
import { useTierSummary } from '@Hooks/useTierSummary';
import { joinDetails } from '@Utils/text';

function SyncRow(): React.ReactNode {
  const navigation = useNavigation();
  const { title, detail, warning } = useSyncSummary();

  return (
    <ListRow
      icon="sync-outline"
      title="Sync"
      subtitle={compact([title, detail]).join('\n')}
      warning={warning}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

export function AccountSection(): React.ReactNode {
  const navigation = useNavigation();
  const { account } = useAccount();
  const plan = useTierSummary();

  return (
    <Section title="Account">
      {account ? (
        <ListRow
          icon="person-circle-outline"
          title={account.displayName ?? 'Your account'}
          subtitle={account.email}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <ListRow
          icon="log-in-outline"
          title="Sign in"
          subtitle="For sync, challenges and the trial"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {account && <SyncRow />}
      <ListRow
        icon="ribbon-outline"
        title="Subscription"
        subtitle={joinDetails(plan.name, plan.detail)}
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Section>
  );
}
