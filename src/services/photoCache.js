import { Image } from 'expo-image';

/** Removes every decoded photo from memory. Clear photos are cached nowhere else. */
export async function clearPhotoMemoryCache() {
  await Image.clearMemoryCache();
}

/** Also removes the blurred photos from disk. */
export async function clearAllPhotoCaches() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
