import { screen } from '@testing-library/react-native';

import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { listStoredRecords, renderApp } from '@Tests/support/renderApp';
import {
  buildPaySettings,
  buildScheduleRecords,
  buildShift,
  buildWorkplace,
} from '@Tests/support/scheduleFactories';
import { fillField, openTab, pickValue, pressControl } from '@Tests/support/userActions';

async function openHours(schedule: Parameters<typeof buildScheduleRecords>[0]) {
  const services = await renderApp({
    records: buildScheduleRecords(schedule),
    now: '2027-03-04T12:00',
  });
  await openTab('Hours');
  return services;
}

test('keeps confirmed and scheduled hours apart', async () => {
  await openHours({
    shifts: [buildShift({ status: 'confirmed' }), buildShift({ date: '2027-03-05', end: '13:00' })],
  });

  expect(screen.getByTestId('Confirmed total')).toHaveTextContent('Confirmed8 h$160.00 gross');
  expect(screen.getByTestId('Scheduled total')).toHaveTextContent(
    'Scheduled4 h$240.00 projected total',
  );
});

test('corrects the end time while confirming', async () => {
  await openHours({ shifts: [buildShift()] });

  await pressControl(/^Wed, Mar 3/);
  await pickValue('Finished', '17:45');
  await pressControl('Confirm hours');

  expect(screen.getByTestId('Confirmed total')).toHaveTextContent(
    'Confirmed8 h 45 min$175.00 gross',
  );
});

test.each([
  ['This period only', ['scheduled', 'confirmed', 'scheduled']],
  ['Confirm all', ['confirmed', 'confirmed', 'scheduled']],
])(
  'confirming past shifts with %p leaves the shift in progress scheduled',
  async (answer, expectedStatuses) => {
    const services = await openHours({
      shifts: ['2027-02-20', '2027-03-03', '2027-03-04'].map((date) => buildShift({ date })),
    });

    await pressControl('Confirm 1 past shift');
    await services.dialogs.answerDialog(answer);

    expect(listStoredRecords(services, shiftCollection).map(({ status }) => status)).toEqual(
      expectedStatuses,
    );
  },
);

test('asks for a missing rate instead of showing 0.00, and then applies it to past shifts', async () => {
  await openHours({
    workplaces: [buildWorkplace({ defaultRate: undefined })],
    shifts: [buildShift({ status: 'confirmed' })],
  });
  expect(screen.getByTestId('Confirmed total')).toHaveTextContent('Confirmed8 h');

  await pressControl('Add rate');
  await fillField('Hourly rate', '15');
  await pressControl('Save pay settings');

  expect(await screen.findByTestId('Confirmed total')).toHaveTextContent(
    'Confirmed8 h$120.00 gross',
  );
});

test('opens on the employer of the usual shift', async () => {
  await openHours({
    workplaces: [
      buildWorkplace(),
      buildWorkplace({ id: 'agency', name: 'Agency', paySettingsId: 'agency' }),
    ],
    paySettings: [buildPaySettings(), buildPaySettings({ id: 'agency' })],
    shifts: [
      buildShift({ date: '2027-03-01' }),
      buildShift({ date: '2027-03-02' }),
      buildShift({ date: '2027-03-03', workplaceId: 'agency' }),
    ],
  });

  expect(screen.getByTestId('Scheduled total')).toHaveTextContent(
    'Scheduled16 h$320.00 projected total',
  );
});

test('switches between employers', async () => {
  await openHours({
    workplaces: [
      buildWorkplace(),
      buildWorkplace({ id: 'ward', name: 'Ward', defaultRate: '60', paySettingsId: 'agency' }),
    ],
    paySettings: [buildPaySettings(), buildPaySettings({ id: 'agency', currency: 'GBP' })],
    shifts: [
      buildShift(),
      buildShift({ workplaceId: 'ward', date: '2027-03-02', status: 'confirmed' }),
    ],
  });

  await pressControl('Ward');

  expect(screen.getByTestId('Confirmed total')).toHaveTextContent('Confirmed8 h£480.00 gross');
});

test('the summary shows net pay for the period and for the year', async () => {
  await openHours({
    paySettings: [
      buildPaySettings({
        taxPct: '25',
        deductions: [{ name: 'Union', type: 'fixed', value: '10' }],
      }),
    ],
    shifts: ['2026-12-30', '2027-01-12', '2027-03-03'].map((date) =>
      buildShift({ date, status: 'confirmed' }),
    ),
  });

  await pressControl(/Pay summary/);

  expect(
    screen.getAllByLabelText(/^Estimated net/).map(({ props }) => props['aria-label']),
  ).toEqual(['Estimated net: $110.00', 'Estimated net: $220.00']);
});

test('exports any range as CSV', async () => {
  const services = await openHours({ shifts: [buildShift({ date: '2025-06-02' }), buildShift()] });

  await pressControl(/Pay summary/);
  await pressControl('Export hours');
  await pickValue('First day', '2025-01-01');
  await pressControl('Share spreadsheet (CSV)');

  const [{ fileName, content }] = services.export.shareTextFile.mock.calls[0]!;
  expect(fileName).toBe('Rotalift-hours-2025-01-01-to-2027-03-07.csv');
  expect(content.match(/^\d{4}-\d{2}-\d{2}/gm)).toEqual(['2025-06-02', '2027-03-03']);
});
