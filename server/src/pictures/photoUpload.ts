import { promisify } from 'node:util';
import { LIMITS } from '@semblante/domain';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { HttpError } from '../http/HttpError';

interface PhotoUpload {
  photo: Buffer;
  /** The parsed JSON field, still to be validated. */
  request: unknown;
}

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MOST_BODY_BYTES = LIMITS.imageBytes + LIMITS.jsonBytes + MULTIPART_OVERHEAD_BYTES;

const readParts = promisify(
  multer({
    limits: { files: 1, fields: 1, fileSize: LIMITS.imageBytes, fieldSize: LIMITS.jsonBytes },
  }).single('photo'),
);

const imageTooLarge = (): HttpError =>
  new HttpError('image_too_large', { limit: LIMITS.imageBytes });

function refusalOf(cause: unknown): HttpError {
  const code = cause instanceof MulterError ? cause.code : null;
  if (code === 'LIMIT_FILE_SIZE') return imageTooLarge();
  if (code === 'LIMIT_FIELD_VALUE') {
    return new HttpError('json_too_large', { limit: LIMITS.jsonBytes });
  }
  return new HttpError('invalid_request');
}

function parseRequest(text: string | undefined): unknown {
  if (!text) throw new HttpError('invalid_request', { fields: { request: 'required' } });
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError('invalid_request', { fields: { request: 'invalid' } });
  }
}

/** Reads a multipart body made of the file `photo` and the JSON field `request`. */
export async function readPhotoUpload(req: Request, res: Response): Promise<PhotoUpload> {
  // multer reads a body to its end before it refuses it.
  if (Number(req.headers['content-length']) > MOST_BODY_BYTES) throw imageTooLarge();
  await readParts(req, res).catch((cause: unknown) => {
    throw refusalOf(cause);
  });
  if (!req.file) throw new HttpError('invalid_request', { fields: { photo: 'required' } });
  return { photo: req.file.buffer, request: parseRequest(req.body.request) };
}
