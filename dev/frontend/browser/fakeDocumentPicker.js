import { getDocumentAsync } from 'expo-document-picker';

// expo-file-system has no browser build. There the picker returns the bytes, as a data URL.
export const fakeDocumentPicker = {
  pickFile: async () => {
    const { canceled, assets } = await getDocumentAsync({ base64: true });
    if (canceled) {
      return null;
    }
    const [{ name, size, base64: dataUrl }] = assets;
    return { name, byteCount: size, readBase64: async () => dataUrl.split(',')[1] ?? '' };
  },
};
