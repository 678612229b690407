import { Screen } from '@Components/Screen';

export function FoodScreen(): React.ReactNode {
  return <Screen title="Food" />;
}
