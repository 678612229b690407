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
      <Column gap="sm">
        <ListRow icon="mail-outline" title="Email" subtitle={account?.email} />
        <ListRow
          icon="person-outline"
          title="Display name"
          subtitle={account?.displayName ?? 'Not set'}
          onPress={() => navigation.navigate('DisplayName')}
        />
      </Column>
      {/* Signing out of a deleted account would hide its records permanently. */}
      {status !== 'deleted' && (
        <Column gap="sm">
          <SignOutRow />
          <ListRow
            isDestructive
            icon="trash-outline"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Column>
      )}
    </Screen>
  );
}
