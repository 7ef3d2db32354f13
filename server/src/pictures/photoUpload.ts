import { promisify } from 'node:util';
import { LIMITS } from '@semblante/domain';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { HttpError } from '../http/HttpError';
import { createJsonTooLargeError, parseLimitedBody } from '../http/requestBody';

interface PhotoUpload {
  photo: Buffer;
  /** The parsed JSON field, still to be validated. */
  request: unknown;
}

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_BODY_BYTES = LIMITS.imageBytes + LIMITS.jsonBytes + MULTIPART_OVERHEAD_BYTES;
/** For all the uploads of one process. It fits ten concurrent generations of the largest photo. */
const MAX_RESERVED_BYTES = 192 * 1024 * 1024;

let reservedBytes = 0;

const parseMultipartBody = promisify(
  multer({
    limits: { files: 1, fields: 1, fileSize: LIMITS.imageBytes, fieldSize: LIMITS.jsonBytes },
  }).single('photo'),
);

const createImageTooLargeError = (): HttpError =>
  new HttpError('image_too_large', { limit: LIMITS.imageBytes });

function convertUploadError(cause: unknown): HttpError {
  const code = cause instanceof MulterError ? cause.code : null;
  if (code === 'LIMIT_FILE_SIZE') return createImageTooLargeError();
  if (code === 'LIMIT_FIELD_VALUE') return createJsonTooLargeError();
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

async function readPhotoUpload(request: Request, response: Response): Promise<PhotoUpload> {
  // multer never calls back for a request whose client has already disconnected.
  if (request.socket.destroyed) throw new HttpError('invalid_request');
  await parseLimitedBody(request, MAX_BODY_BYTES, createImageTooLargeError, () =>
    parseMultipartBody(request, response).catch((cause: unknown) => {
      throw convertUploadError(cause);
    }),
  );
  if (!request.file) throw new HttpError('invalid_request', { fields: { photo: 'required' } });
  return { photo: request.file.buffer, request: parseRequest(request.body.request) };
}

/**
 * Reads a multipart body made of the file `photo` and the JSON field `request`, and passes it to
 * `handleUpload`. The body counts toward `MAX_RESERVED_BYTES` until `handleUpload` settles.
 */
export async function processPhotoUpload<Result>(
  request: Request,
  response: Response,
  handleUpload: (upload: PhotoUpload) => Promise<Result>,
): Promise<Result> {
  const declaredBytes = Number(request.headers['content-length'] ?? MAX_BODY_BYTES);
  const bodyBytes = Math.min(declaredBytes, MAX_BODY_BYTES);
  if (reservedBytes + bodyBytes > MAX_RESERVED_BYTES) {
    throw new HttpError('unavailable', { limit: MAX_RESERVED_BYTES });
  }
  reservedBytes += bodyBytes;
  try {
    return await handleUpload(await readPhotoUpload(request, response));
  } finally {
    reservedBytes -= bodyBytes;
  }
}
