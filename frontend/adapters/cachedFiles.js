import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/** Returns a cache file for the share sheet, which may read it after the sheet has closed. */
export const getSharedFile = (fileName) => {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
};

/** Deletes the shared files and downloaded images, which can hold a member's data. */
export const clearCachedFiles = async () => {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
  await Image.clearDiskCache();
};
