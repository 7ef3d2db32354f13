import pLimit from 'p-limit';

/**
 * Bounds the memory of decoded images, and sharp's share of the four libuv threads that bcrypt
 * and file access also use.
 */
export const IMAGE_CONCURRENCY = 2;

/** A task must not call `enqueueImageTask` again, because that can deadlock. */
export const enqueueImageTask = pLimit(IMAGE_CONCURRENCY);
