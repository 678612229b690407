import { Banner } from '@Components/Banner';
import { Column } from '@Components/Layout';
import { ListRow } from '@Components/ListRow';
import { RetryBanner } from '@Components/RetryBanner';
import { Screen } from '@Components/Screen';
import { useAccount } from '@Hooks/useAccount';
import type { ScreenProps } from '@Types/routes';

import { SignOutRow } from './Components/SignOutRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): React.ReactNode {
  const { status, account } = useAccount();

  return (
    <Screen title="Account">
      <RetryBanner />
      {status === 'deleted' && <Banner tone="warning" message="This account has been deleted." />}
      <Column gap="sm">
        <ListRow icon="mail-outline" title="Email" subtitle={account?.email} />
        <ListRow
          icon="person-outline"
          title="Display name"
          subtitle={account?.displayName ?? 'Not set'}
          onPress={() => navigation.navigate('DisplayName')}
        />
      </Column>
      <SignOutRow />
    </Screen>
  );
}
