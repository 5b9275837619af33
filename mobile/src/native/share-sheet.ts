import { Share } from 'react-native';
import type { ShareSheet } from '../services/device-services';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
