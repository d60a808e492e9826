import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { browser } from '../../adapters/browser';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('openPage opens the URL in the in-app browser, and resolves when the user closes it', async () => {
  openBrowserAsync.mockResolvedValue({ type: 'cancel' });

  await browser.openPage('https://blog.example.com/cronica');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://blog.example.com/cronica');
});

test('openPage rejects on a phone without a browser', async () => {
  openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(browser.openPage('https://blog.example.com')).rejects.toThrow('No matching browser');
});

test('openExternalApp hands the URL to the system', async () => {
  await browser.openExternalApp('mailto:ayuda@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:ayuda@example.com');
});

test('openExternalApp rejects if no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(browser.openExternalApp('mailto:ayuda@example.com')).rejects.toThrow('Unable');
});
