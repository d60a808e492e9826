import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { documentPicker } from '../../adapters/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

test('pickFile measures the cached copy, and reads it only on request', async () => {
  const base64 = jest.fn(async () => 'YTti');
  File.mockImplementation(() => ({ size: 3, base64 }));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'gira.csv', uri: 'file:///cache/1.csv' }],
  });

  const file = await documentPicker.pickFile();

  expect(File).toHaveBeenCalledWith('file:///cache/1.csv');
  expect(file).toMatchObject({ name: 'gira.csv', byteCount: 3 });
  expect(base64).not.toHaveBeenCalled();
  expect(await file.readBase64()).toBe('YTti');
});

test('pickFile resolves to null after a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});
