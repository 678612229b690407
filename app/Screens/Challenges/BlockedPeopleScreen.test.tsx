import { screen } from '@testing-library/react-native';

import { openMoreRow } from '@Tests/support/accountActions';
import { OTHER_MEMBER_ID } from '@Tests/support/challengeFactories';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { pressControl } from '@Tests/support/userActions';

test('unblocking takes the person off the list', async () => {
  const { api } = await renderSignedInApp();
  api.handleRoute('GET /blocks', () => [{ id: OTHER_MEMBER_ID, displayName: 'Sam' }]);
  api.handleRoute(`DELETE /blocks/${OTHER_MEMBER_ID}`, () =>
    api.handleRoute('GET /blocks', () => []),
  );
  await openMoreRow('Blocked people');

  await pressControl('Unblock Sam');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
