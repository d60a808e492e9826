import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// The largest side that the server keeps.
const MAX_SIDE_PIXELS = 1280;
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.85, base64: true };

const encodeImage = async ({ uri, width, height }) => {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync(SAVE_OPTIONS);
  context.release();
  image.release();
  return base64;
};

export const imagePicker = {
  /**
   * Resolves to the chosen photo as a base64 JPEG, or to null if the user cancels. `isSquare`
   * adds the system's crop step. The system's photo picker needs no permission.
   */
  pickImage: async ({ isSquare }) => {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: isSquare,
      aspect: [1, 1],
    });
    return canceled ? null : encodeImage(assets[0]);
  },
};
