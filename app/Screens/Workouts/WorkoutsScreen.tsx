import { Screen } from '@Components/Screen';

export function WorkoutsScreen(): React.ReactNode {
  return <Screen title="Workouts" />;
}
