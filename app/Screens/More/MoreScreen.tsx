import { ListRow } from '@Components/ListRow';
import { RetryBanner } from '@Components/RetryBanner';
import { Screen } from '@Components/Screen';
import { useNavigation } from '@react-navigation/native';

import { AccountSection } from './Components/AccountSection';
import { PreferenceSection } from './Components/PreferenceSection';
import { WorkSection } from './Components/WorkSection';

export function MoreScreen(): React.ReactNode {
  const navigation = useNavigation();

  return (
    <Screen title="More">
      <RetryBanner />
      <AccountSection />
      <WorkSection />
      <PreferenceSection />
      <ListRow
        icon="information-circle-outline"
        title="About Rotalift"
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
