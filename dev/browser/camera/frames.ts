import { FRAME_ASPECT, shrunkTo, type Angle, type Size } from '@semblante/domain';

export type Frame = ImageBitmap | HTMLVideoElement;

export interface FrameSource {
  /** What is in front of the camera during this step, if anything. */
  next(angle: Angle): Promise<Frame | null>;
  close?(): void;
}

const sizeOf = (frame: Frame | HTMLCanvasElement): Size =>
  frame instanceof HTMLVideoElement
    ? { width: frame.videoWidth, height: frame.videoHeight }
    : frame;

/** Draws the middle 3:4 of a frame, as a phone's camera would see it. */
export function paint(
  frame: Frame | HTMLCanvasElement,
  longSide: number,
  canvas = document.createElement('canvas'),
): HTMLCanvasElement {
  const whole = sizeOf(frame);
  const height = Math.min(whole.height, whole.width / FRAME_ASPECT);
  const width = height * FRAME_ASPECT;
  const [left, top] = [(whole.width - width) / 2, (whole.height - height) / 2];
  Object.assign(canvas, shrunkTo({ width, height }, longSide));
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(frame, left, top, width, height, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export const toJpeg = (canvas: HTMLCanvasElement): Promise<Blob> =>
  new Promise((resolve, reject) => {
    const done: BlobCallback = blob =>
      blob ? resolve(blob) : reject(new Error('The picture could not be encoded'));
    canvas.toBlob(done, 'image/jpeg', 0.9);
  });
