import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sharing } from '../../adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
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

  expect(Share.share).toHaveBeenCalledWith({ message: 'Gira', url: 'file:///cache/estruendo.png' });
});

test('on Android, shareView sends the picture through expo-sharing', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await sharing.shareView({}, 'Gira');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/estruendo.png', {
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
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/datos.json', {
    mimeType: 'application/json',
  });
});
