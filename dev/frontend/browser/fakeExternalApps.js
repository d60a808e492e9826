// Fakes for the parts of the phone that open outside the app. Each keeps what it was given.
import { captureRef } from 'react-native-view-shot';

const downloadFile = (fileName, url) => {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
};

const openTab = async (url) => {
  fakeBrowser.openedUrls.push(url);
  window.open(url, '_blank', 'noopener');
};

export const fakeBrowser = { openedUrls: [], openPage: openTab, openExternalApp: openTab };

export const fakeCalendar = {
  entries: [],
  addEntry: async (entry) => {
    fakeCalendar.entries.push(entry);
    return 'saved';
  },
};

export const fakeSharing = {
  shares: [],
  shareText: async (message) => {
    fakeSharing.shares.push({ message });
    window.alert(message);
  },
  shareView: async (view, message) => {
    const imageDataUrl = await captureRef(view, { format: 'png', result: 'data-uri' });
    fakeSharing.shares.push({ message, imageDataUrl });
    downloadFile('estruendo.png', imageDataUrl);
  },
  shareFile: async ({ fileName, mimeType, text }) => {
    fakeSharing.shares.push({ fileName, text });
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: mimeType })));
  },
};
