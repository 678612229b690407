import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { useEntitlement } from '@Hooks/useEntitlement';

import { PlanPreview } from './Components/PlanPreview';
import { UnlockPlansButton } from './Components/UnlockPlansButton';

/** The entitlement can lapse while the preview is open. */
export function PlanPreviewScreen(): React.ReactNode {
  const { tier } = useEntitlement();
  if (tier !== 'free') return <PlanPreview source={tier} />;

  return (
    <Screen title="New plan">
      <EmptyState
        icon="lock-closed-outline"
        title="New plans are locked"
        message="They need the trial or a membership. Your saved workouts stay yours."
      >
        <UnlockPlansButton />
      </EmptyState>
    </Screen>
  );
}
