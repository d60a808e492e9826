import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { getSharedFile } from './cachedFiles';

const captureCard = async (view) => {
  const path = await captureRef(view, { format: 'png' });
  // iOS returns a bare path.
  const capturedFile = new File(path.startsWith('file://') ? path : `file://${path}`);
  const cardFile = getSharedFile('estruendo.png');
  await capturedFile.move(cardFile, { overwrite: true });
  return cardFile.uri;
};

export const sharing = {
  // Android drops Share's `url`, so links belong in `message`.
  shareText: (message) => Share.share({ message }),

  /** Shares a picture of `view`, with `message` on iOS. Android's sheet takes only the file. */
  shareView: async (view, message) => {
    const uri = await captureCard(view);
    if (Platform.OS === 'ios') {
      await Share.share({ message, url: uri });
    } else {
      await shareAsync(uri, { mimeType: 'image/png', dialogTitle: message });
    }
  },

  shareFile: async ({ fileName, mimeType, text }) => {
    const file = getSharedFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
