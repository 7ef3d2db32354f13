import type { Point } from '@semblante/domain';

/** A square part of a picture, in its pixels. It may reach past the edges. */
export interface Square {
  center: Point;
  side: number;
  mirrored?: boolean;
}

interface Crop {
  image: HTMLCanvasElement;
  /** From fractions of the crop to pixels of the picture. */
  toPicture(point: Point): Point;
}

export type Cropper = (picture: HTMLCanvasElement, square: Square) => Crop;

/** Each crop is drawn over the last one, `pixels` wide. */
export function createCropper(pixels: number): Cropper {
  const image = Object.assign(document.createElement('canvas'), { width: pixels, height: pixels });
  const context = image.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'medium';
  context.fillStyle = 'gray';

  return (picture, { center, side, mirrored }) => {
    const scale = pixels / side;
    const across = mirrored ? -1 : 1;
    context.resetTransform();
    context.fillRect(0, 0, pixels, pixels);
    context.setTransform(across * scale, 0, 0, scale, pixels / 2, pixels / 2);
    context.drawImage(picture, -center.x, -center.y);
    return {
      image,
      toPicture: ({ x, y }) => ({
        x: center.x + across * (x - 0.5) * side,
        y: center.y + (y - 0.5) * side,
      }),
    };
  };
}
