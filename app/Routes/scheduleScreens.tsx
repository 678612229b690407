import { ShiftEditorScreen } from '@Screens/Shifts/ShiftEditorScreen';
import { WorkplaceEditorScreen } from '@Screens/Workplaces/WorkplaceEditorScreen';
import { WorkplacesScreen } from '@Screens/Workplaces/WorkplacesScreen';

import { Stack } from './Stack';

export const scheduleScreens = (
  <>
    <Stack.Screen name="Workplaces" component={WorkplacesScreen} />
    <Stack.Screen name="WorkplaceEditor" component={WorkplaceEditorScreen} />
    <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
  </>
);
