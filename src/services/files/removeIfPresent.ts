import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** `unlink` rejects for a missing path, and on Android with no code to tell that case by. */
export async function removeIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) throw error;
  }
}
