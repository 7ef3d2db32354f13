import type { Still } from '@semblante/domain';
import { createDetector } from '../browser/detector';

declare global {
  interface Window {
    detectPicture(url: string, options: { contours: boolean }): Promise<Still & { ms: number }>;
  }
}

const detector = createDetector();

window.detectPicture = async (url, options) => {
  const bitmap = await createImageBitmap(await (await fetch(url)).blob());
  const size = { width: bitmap.width, height: bitmap.height };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d', { willReadFrequently: true })!.drawImage(bitmap, 0, 0);
  bitmap.close();
  const start = performance.now();
  const detection = await detector.detect(canvas, options);
  return { ...size, ...detection, ms: performance.now() - start };
};
