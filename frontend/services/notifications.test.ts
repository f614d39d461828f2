const mockLibrary = {
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync() {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};
jest.mock('expo-notifications', () => mockLibrary);
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));

function launchWith({ canAskAgain, answer }) {
  jest.resetModules();
  mockLibrary.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain,
  });
  mockLibrary.requestPermissionsAsync.mockReset().mockResolvedValue({ granted: answer });
  return jest.requireActual('./notifications').notifications;
}

test('a new install on Android 13, which reports "denied", is still asked', async () => {
  const notifications = launchWith({ canAskAgain: true, answer: true });
  expect(await notifications.askPermission()).toBe(true);
});

test('a member who says no is not asked again at the next rest', async () => {
  const notifications = launchWith({ canAskAgain: true, answer: false });
  expect(await notifications.askPermission()).toBe(false);
  expect(await notifications.askPermission()).toBe(false);
  expect(mockLibrary.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a refusal that the system holds as final asks nothing', async () => {
  const notifications = launchWith({ canAskAgain: false, answer: true });
  expect(await notifications.askPermission()).toBe(false);
});
