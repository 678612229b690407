import type { ScreenProps } from '@Types/routes';

import { QuickAddForm } from './Components/QuickAddForm';
import { useDefaultSlot } from './hooks/useDefaultSlot';

export function QuickAddScreen({ route }: ScreenProps<'QuickAdd'>): React.ReactNode {
  const defaultSlot = useDefaultSlot();
  const { date, slot = defaultSlot } = route.params;
  return <QuickAddForm target={{ date, slot }} />;
}
