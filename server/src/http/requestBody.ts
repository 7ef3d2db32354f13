import { promisify } from 'node:util';
import { LIMITS } from '@semblante/domain';
import express, { type Request, type RequestHandler } from 'express';
import { HttpError } from './HttpError';

/**
 * Runs `parseBody`, but rejects with `createError()` as soon as Content-Length or the received
 * bytes exceed `maxBytes`. body-parser and multer report their own limits only after the body ends.
 */
export async function parseLimitedBody(
  request: Request,
  maxBytes: number,
  createError: () => HttpError,
  parseBody: () => Promise<void>,
): Promise<void> {
  if (Number(request.headers['content-length']) > maxBytes) throw createError();
  await new Promise<void>((resolve, reject) => {
    let receivedBytes = 0;
    parseBody().then(resolve, reject);
    request.on('data', (chunk: Buffer) => {
      receivedBytes += chunk.length;
      if (receivedBytes > maxBytes) reject(createError());
    });
  });
}

const runJsonParser = promisify(express.json({ limit: LIMITS.jsonBytes }));

export const createJsonTooLargeError = (): HttpError =>
  new HttpError('json_too_large', { limit: LIMITS.jsonBytes });

export const parseJsonBody: RequestHandler = async (request, response, next) => {
  if (request.is('application/json')) {
    await parseLimitedBody(request, LIMITS.jsonBytes, createJsonTooLargeError, () =>
      runJsonParser(request, response),
    );
  }
  next();
};
