import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { imagePicker } from '../../adapters/imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const image = { saveAsync: jest.fn(async () => ({ base64: 'anBlZw==' })), release: jest.fn() };
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };

const pickPhoto = (width, height, isSquare = false) => {
  const assets = [{ uri: 'file:///photo.heic', width, height }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return imagePicker.pickImage({ isSquare });
};

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(context);
});

test('pickImage resolves to the photo as a base64 JPEG', async () => {
  expect(await pickPhoto(800, 600)).toBe('anBlZw==');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85, base64: true });
});

test.each([
  [4000, 3000, [[{ width: 1280 }]]],
  [3000, 4000, [[{ height: 1280 }]]],
  [1280, 600, []],
])('pickImage fits %d x %d within 1,280 pixels', async (width, height, expectedCalls) => {
  await pickPhoto(width, height);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('pickImage asks for a square crop with isSquare', async () => {
  await pickPhoto(800, 800, true);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
});

test('pickImage resolves to null after a cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage({ isSquare: false })).toBeNull();
});
