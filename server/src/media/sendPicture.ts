import type { Response } from 'express';
import { HttpError } from '../http/HttpError';
import { mediaOutage } from './mediaOutage';
import type { MediaStore } from './MediaStore';

export async function sendPicture(
  res: Response,
  media: MediaStore,
  key: string | null | undefined,
): Promise<void> {
  if (!key) throw new HttpError('not_found');
  const bytes = await media.read(key).catch(mediaOutage);
  res.type('jpeg').send(bytes);
}
