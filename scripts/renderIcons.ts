import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { artworkPictures, artworkTexts } from './icons/artwork';
import { ROOT } from './native/project';

async function write(path: string, contents: string | Buffer): Promise<void> {
  await mkdir(dirname(join(ROOT, path)), { recursive: true });
  await writeFile(join(ROOT, path), contents);
  console.log(path);
}

async function renderIcons(): Promise<void> {
  for (const [path, text] of Object.entries(artworkTexts())) await write(path, text);
  for (const [path, picture] of Object.entries(artworkPictures())) {
    await write(path, await picture.png({ compressionLevel: 9 }).toBuffer());
  }
}

void renderIcons();
