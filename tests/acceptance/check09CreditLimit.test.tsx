import { screen } from '@testing-library/react-native';

import { openAssistant, sendMessage, sendRosterPhoto } from '@Tests/support/assistantActions';
import { pressControl } from '@Tests/support/userActions';

test('with 90 credits used, a roster photo is refused without a network call', async () => {
  const { api } = await openAssistant({ usedCredits: 90 });
  const initialRequestCount = api.requests.length;

  await sendRosterPhoto();

  expect(await screen.findByText(/limit: it costs 20 credits and you have 10/)).toBeOnTheScreen();
  expect(api.requests.slice(initialRequestCount)).toEqual([]);
});

test('with 90 credits used, a 10-credit request is sent', async () => {
  await openAssistant({ usedCredits: 90 });

  await pressControl('Meal · 10 credits');
  await sendMessage('Two eggs on toast');

  expect(await screen.findByText('0 of 100 credits left')).toBeOnTheScreen();
});
