import { screen } from '@testing-library/react-native';

import {
  foodLogCollection,
  waterLogCollection,
} from '@Services/Storage/collections/foodCollections';
import { buildSaves } from '@Stores/recordChanges';
import { buildSessionSaves } from '@Stores/sessionRecords';
import { listAssistantRequests, openAssistant, sendMessage } from '@Tests/support/assistantActions';
import {
  buildPaySettings,
  buildScheduleRecords,
  buildShift,
  buildWorkplace,
} from '@Tests/support/scheduleFactories';
import { buildSession } from '@Tests/support/sessionFactories';

const ENTRY = { id: 'entry', date: '2027-03-02', createdAt: 0 };
const NUTRIENTS = { kcal: 600, protein: 110, carbs: 0, fat: 0 };
const RECORDS = [
  ...buildScheduleRecords({
    paySettings: [buildPaySettings({ periodType: 'biweekly', taxPct: '10' })],
    shifts: [
      buildShift({ date: '2027-03-01', status: 'confirmed' }),
      buildShift({ date: '2027-03-02', start: '22:00', end: '06:00', breakMin: 30 }),
      buildShift({ date: '2027-03-03', start: '22:00', end: '06:00', breakMin: 30 }),
      buildShift({ date: '2027-03-08' }),
    ],
  }),
  ...buildSessionSaves([buildSession({ scheduledAt: '2027-03-05T18:00' })]),
  ...buildSaves(foodLogCollection, [
    { ...ENTRY, slot: 'lunch', name: 'Cod', nutrients: NUTRIENTS },
  ]),
  ...buildSaves(waterLogCollection, [{ ...ENTRY, ml: 750 }]),
];

test.each([
  ['Hours this week', '8 h confirmed · 15 h scheduled'],
  ['Hours this pay period', '31 h of paid time this pay period.'],
  ['Hours next week', '8 h of paid time next week.'],
  ['Estimated pay', '$620.00 gross · $558.00 net'],
  ['Am I working tomorrow?', 'Wed, Mar 3 · 22:00 – 06:00'],
  ['Next shift', 'Your next shift starts in 10 h.'],
  ['Next day off', /is Thursday, March 4. The shift before it ends at 06:00/],
  ['Next workout', 'Fri, Mar 5 · 18:00'],
  ['Calories left', '1,400 kcal left'],
  ['Protein left', '10 g over'],
  ['Water today', "You've logged 750 ml of water for today."],
])('answers "%s" offline with no credits left', async (question, expectedText) => {
  const services = await openAssistant({
    now: '2027-03-02T12:00',
    records: RECORDS,
    usedCredits: 100,
  });
  await services.network.setOnline(false);

  await sendMessage(question);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listAssistantRequests(services)).toEqual([]);
});

test("during a night shift, water is for the shift's start date", async () => {
  await openAssistant({ now: '2027-03-03T02:00', records: RECORDS });

  await sendMessage('Water today');

  expect(screen.getByText(/750 ml of water for Tuesday, when your shift began/)).toBeOnTheScreen();
});

test('asks for a missing pay rate instead of showing zero', async () => {
  const workplaces = [buildWorkplace({ defaultRate: undefined })];
  await openAssistant({ records: buildScheduleRecords({ workplaces, shifts: [buildShift()] }) });

  await sendMessage('Estimated pay');

  expect(screen.getByText('Add a pay rate on the Hours tab')).toBeOnTheScreen();
});
