import { Screen } from '@Components/Screen';

import { PreferenceSection } from './Components/PreferenceSection';
import { WorkSection } from './Components/WorkSection';

export function MoreScreen(): React.ReactNode {
  return (
    <Screen title="More">
      <WorkSection />
      <PreferenceSection />
    </Screen>
  );
}
