import { useLaunchActions } from '../hooks/useLaunchActions';
import { useReminderScheduling } from '../hooks/useReminderScheduling';

/** Effects that run whichever screen is open. As a component, they re-render no navigator. */
export function BackgroundTasks(): React.ReactNode {
  useLaunchActions();
  useReminderScheduling();
  return null;
}
