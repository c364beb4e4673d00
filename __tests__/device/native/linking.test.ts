import { Linking } from 'react-native';

import { linking } from '../../../src/device/native/linking';

const UPI_URL = 'upi://pay?pa=motoboli@bank&am=10000';
const systemLinking = jest.mocked(Linking);

it('hands a UPI link to the OS', async () => {
  const isHandled = await linking.openUrl(UPI_URL);

  expect(systemLinking.openURL).toHaveBeenCalledWith(UPI_URL);
  expect(isHandled).toBe(true);
});

it('resolves false when no app handles a UPI link', async () => {
  systemLinking.openURL.mockRejectedValueOnce(
    new Error('No Activity found to handle Intent'),
  );
  systemLinking.canOpenURL.mockResolvedValueOnce(false);

  expect(await linking.openUrl(UPI_URL)).toBe(false);
});

it('does not report a cancelled call prompt as a missing app', async () => {
  systemLinking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  systemLinking.canOpenURL.mockResolvedValueOnce(true);

  expect(await linking.openUrl('tel:+919000000123')).toBe(true);
});

it("opens the app's page in Settings", async () => {
  await linking.openSettings();

  expect(systemLinking.openSettings).toHaveBeenCalled();
});
