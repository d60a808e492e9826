import { Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { clearCachedFiles } from '../../adapters/cachedFiles';
import { sharing } from '../../adapters/sharing';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...parts) => ({
    toString: () => parts.join('/'),
    exists: true,
    create: jest.fn(),
    delete: jest.fn(),
  })),
  File: jest.fn((...parts) => ({
    uri: parts.join('/'),
    create: jest.fn(),
    write: jest.fn(),
    move: jest.fn(),
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  captureRef.mockResolvedValue('/tmp/capture.png');
});

test('on iOS, shareView sends the message with the picture', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await sharing.shareView({}, 'Gira');

  expect(Share.share).toHaveBeenCalledWith({
    message: 'Gira',
    url: 'file:///cache/shared/estruendo.png',
  });
});

test('on Android, shareView sends the picture through expo-sharing', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await sharing.shareView({}, 'Gira');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/estruendo.png', {
    mimeType: 'image/png',
    dialogTitle: 'Gira',
  });
});

test('shareView turns a bare capture path into a file URI', async () => {
  await sharing.shareView({}, 'Gira');

  expect(File).toHaveBeenCalledWith('file:///tmp/capture.png');
});

test('shareFile writes the text to the file that it shares', async () => {
  await sharing.shareFile({ fileName: 'datos.json', mimeType: 'application/json', text: '{}' });

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('{}');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/datos.json', {
    mimeType: 'application/json',
  });
});

test('clearCachedFiles deletes the shared files and the downloaded images', async () => {
  await clearCachedFiles();

  expect(Directory.mock.results[0].value.delete).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
