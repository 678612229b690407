import { renderApp } from '@Tests/support/renderApp';
import { buildScheduleRecords, buildShift } from '@Tests/support/scheduleFactories';
import { pressControl } from '@Tests/support/userActions';

test("exporting the month shares a PDF that lists the month's shifts", async () => {
  const shifts = ['2027-03-03', '2027-03-31', '2027-04-01'].map((date) => buildShift({ date }));
  const services = await renderApp({ records: buildScheduleRecords({ shifts }) });

  await pressControl('Share calendar');
  await pressControl('Share PDF');

  const [{ fileName, html }] = services.export.sharePdf.mock.calls[0]!;
  expect(fileName).toBe('Rotalift-shifts-2027-03-01-to-2027-03-31.pdf');
  expect(html.match(/<tr><td>.*?<\/tr>/g)).toEqual([
    '<tr><td>Wed, Mar 3</td><td>Day</td><td>09:00 – 17:00</td><td>Depot</td></tr>',
    '<tr><td>Wed, Mar 31</td><td>Day</td><td>09:00 – 17:00</td><td>Depot</td></tr>',
  ]);
});
