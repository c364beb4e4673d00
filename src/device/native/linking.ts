import { Linking } from 'react-native';

import type { ExternalLinking } from '../types';

export const linking: ExternalLinking = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      // iOS also rejects when the user cancels its prompt for a tel: URL.
      return Linking.canOpenURL(url).catch(() => false);
    }
  },
  openSettings: () => Linking.openSettings(),
};
