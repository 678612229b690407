import * as Notifications from 'expo-notifications';

import { createLocalPushService } from './localPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
}));

function answerPrompts(answers: { notifications: boolean; exactAlarms: boolean }) {
  jest
    .mocked(Notifications.requestPermissionsAsync)
    .mockResolvedValue({ granted: answers.notifications } as never);
  jest
    .mocked(Notifications.requestExactAlarmPermissionsAsync)
    .mockResolvedValue({ granted: answers.exactAlarms } as never);
}

test.each([
  [{ notifications: true, exactAlarms: true }, true],
  [{ notifications: true, exactAlarms: false }, false],
  [{ notifications: false, exactAlarms: true }, false],
])('with the permissions %o, register resolves with %s', async (answers, expected) => {
  answerPrompts(answers);

  expect(await createLocalPushService().register()).toBe(expected);
});
