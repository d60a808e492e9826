import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  /** Resolves to `{ name, byteCount, readBase64() }`, or to null after a cancellation. */
  pickFile: async () => {
    // Android's file providers disagree on the MIME type of CSV, so no type is excluded.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    return { name: assets[0].name, byteCount: file.size, readBase64: () => file.base64() };
  },
};
