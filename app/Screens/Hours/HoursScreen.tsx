import { Screen } from '@Components/Screen';

export function HoursScreen(): React.ReactNode {
  return <Screen title="Hours" />;
}
