test.each([
  ['ios', './healthKitService'],
  ['android', './healthConnectService'],
])('on %s, loads only %s', (platform, expectedPath) => {
  const loadedPaths: string[] = [];
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  for (const path of ['./healthKitService', './healthConnectService']) {
    jest.doMock(path, () => {
      loadedPaths.push(path);
      return {};
    });
  }

  jest.requireActual('./createNativeHealthService').createNativeHealthService();

  expect(loadedPaths).toEqual([expectedPath]);
});
