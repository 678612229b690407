import { CalendarExportScreen } from '@Screens/CalendarExport/CalendarExportScreen';
import { EventEditorScreen } from '@Screens/Events/EventEditorScreen';
import { TimeOffEditorScreen } from '@Screens/Events/TimeOffEditorScreen';
import { CopyWeekScreen } from '@Screens/Patterns/CopyWeekScreen';
import { PatternBuilderScreen } from '@Screens/Patterns/PatternBuilderScreen';
import { PatternEditorScreen } from '@Screens/Patterns/PatternEditorScreen';
import { PatternsScreen } from '@Screens/Patterns/PatternsScreen';
import { RemindersScreen } from '@Screens/Reminders/RemindersScreen';
import { ShiftEditorScreen } from '@Screens/Shifts/ShiftEditorScreen';
import { WorkplaceEditorScreen } from '@Screens/Workplaces/WorkplaceEditorScreen';
import { WorkplacesScreen } from '@Screens/Workplaces/WorkplacesScreen';

import { Stack } from './Stack';

export const scheduleScreens = (
  <>
    <Stack.Screen name="Workplaces" component={WorkplacesScreen} />
    <Stack.Screen name="WorkplaceEditor" component={WorkplaceEditorScreen} />
    <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
    <Stack.Screen name="EventEditor" component={EventEditorScreen} />
    <Stack.Screen name="TimeOffEditor" component={TimeOffEditorScreen} />
    <Stack.Screen name="CopyWeek" component={CopyWeekScreen} />
    <Stack.Screen name="Patterns" component={PatternsScreen} />
    <Stack.Screen name="PatternBuilder" component={PatternBuilderScreen} />
    <Stack.Screen name="PatternEditor" component={PatternEditorScreen} />
    <Stack.Screen name="CalendarExport" component={CalendarExportScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
  </>
);
