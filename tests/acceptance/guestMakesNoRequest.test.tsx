import { openMoreRow } from '@Tests/support/accountActions';
import { changeAppState, renderApp } from '@Tests/support/renderApp';
import { buildEvent, buildScheduleRecords, buildShift } from '@Tests/support/scheduleFactories';
import { openTab, pressControl } from '@Tests/support/userActions';

test('a guest using every tab makes no request', async () => {
  const { api, network } = await renderApp({
    records: buildScheduleRecords({ shifts: [buildShift()], events: [buildEvent()] }),
  });

  for (const tab of ['Calendar', 'Workouts', 'Food', 'Hours']) await openTab(tab);
  for (const row of ['Subscription', 'Privacy', 'About Rotalift', 'Sign in']) {
    await openMoreRow(row);
    await pressControl('Back');
  }
  await changeAppState('active');
  await network.setOnline(false);
  await network.setOnline(true);

  expect(api.requests).toEqual([]);
});
