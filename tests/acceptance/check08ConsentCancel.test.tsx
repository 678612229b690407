import { screen } from '@testing-library/react-native';

import { openAssistant, sendMessage } from '@Tests/support/assistantActions';
import { pressControl } from '@Tests/support/userActions';

test('canceling the consent sheet keeps the draft, uses no credits and sends nothing', async () => {
  const { api } = await openAssistant({ consent: { aiSharing: null } });
  const initialRequestCount = api.requests.length;

  await sendMessage('What should I eat before a night shift?');
  await screen.findByText('Share with Scripted AI?');
  await pressControl('Cancel');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'What should I eat before a night shift?',
  );
  expect(screen.getByText('100 of 100 credits left')).toBeOnTheScreen();
  expect(api.requests.slice(initialRequestCount)).toEqual([]);
});
