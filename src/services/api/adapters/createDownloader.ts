import { AxiosHeaders } from 'axios';
import type { FileStore } from '../../files/FileStore';
import { ApiError } from '../ApiError';
import type { Incoming, Outgoing, Transport } from './Transport';

const ARRIVING = 'arriving';

type Downloader = (request: Outgoing, file: string) => Promise<Incoming>;

function storageFailed(): never {
  throw new ApiError('storage_failed');
}

function checkWholePicture({ headers, savedBytes }: Incoming): void {
  const said = new AxiosHeaders(headers);
  const isPicture = said.has('Content-Type', /^image\/(jpeg|png)\b/);
  if (!isPicture || !savedBytes) throw new ApiError('connection_failed');
  // A cut connection fails by itself, but iOS says nothing when the disk fills up.
  if (savedBytes < Number(said.get('Content-Length'))) storageFailed();
}

/** A picture arrives under another name and takes its place only when it is whole. */
export function createDownloader(files: FileStore, transport: Transport): Downloader {
  let downloads = 0;
  // What cannot be removed now is removed at the next launch.
  const discard = (path: string): Promise<void> => files.remove(path).catch(() => {});
  const leftoversGone = discard(ARRIVING);

  return async (request, file) => {
    const saveTo = `${ARRIVING}/${++downloads}`;
    await leftoversGone;
    await files.makeFolder(ARRIVING).catch(storageFailed);
    try {
      const reply = await transport({ ...request, saveTo });
      if (reply.status !== 200) return reply;
      checkWholePicture(reply);
      // After a sign-out, nothing may appear in the folder that was just wiped.
      if (request.signal?.aborted) throw new ApiError('cancelled');
      await files.move(saveTo, file).catch(storageFailed);
      return reply;
    } finally {
      await discard(saveTo);
    }
  };
}
