import { createNodeFiles } from '../../../../test/support/nodeFiles';
import { createDownloader } from './createDownloader';

const REQUEST = { method: 'GET', url: 'https://example.com/1', headers: {} } as const;

function downloader(files = createNodeFiles()) {
  return createDownloader(files, async ({ saveTo }) => {
    files.contents.set(saveTo!, Uint8Array.of(1));
    return { status: 200, headers: { 'Content-Type': 'image/jpeg' }, savedBytes: 1 };
  });
}

it('clears away what a killed app left half downloaded', async () => {
  const files = createNodeFiles();
  files.contents.set('arriving/7', Uint8Array.of(0));

  await downloader(files)(REQUEST, 'cache/1.jpg');

  expect([...files.contents.keys()]).toEqual(['cache/1.jpg']);
});

it('keeps no picture that finished arriving after its account was closed', async () => {
  const files = createNodeFiles();

  const download = downloader(files)({ ...REQUEST, signal: { aborted: true } }, 'cache/1.jpg');

  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  expect(files.contents.size).toBe(0);
});

it('blames the storage, not the network, when the picture cannot be put in place', async () => {
  const files = { ...createNodeFiles(), move: () => Promise.reject(new Error('No space')) };

  await expect(downloader(files)(REQUEST, 'cache/1.jpg')).rejects.toMatchObject({
    code: 'storage_failed',
  });
  expect(files.contents.size).toBe(0);
});
