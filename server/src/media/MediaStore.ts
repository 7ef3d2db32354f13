/** Where pictures are kept. A key is written once and never reused. */
export interface MediaStore {
  /** Resolves once the bytes are durable. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer>;
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>;
}
