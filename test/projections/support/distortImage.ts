import sharp from 'sharp';

const CHANNEL_COUNT = 3;

interface Distortion {
  /** In pixels of the distorted image. */
  shift: { x: number; y: number };
  /** Scale factors about the image center. */
  zoom: { x: number; y: number };
  /** Multipliers for red, green and blue. */
  gain: [number, number, number];
  /** Added to every channel after `gain`. */
  offset: number;
}

export const NO_DISTORTION: Distortion = {
  shift: { x: 0, y: 0 },
  zoom: { x: 1, y: 1 },
  gain: [1, 1, 1],
  offset: 0,
};

export const SHIFT_ZOOM_AND_TINT: Distortion = {
  shift: { x: 21, y: -14 },
  zoom: { x: 1.05, y: 1.03 },
  gain: [1.06, 1, 0.9],
  offset: 6,
};

function getSourceCoordinate(target: number, side: number, shift: number, zoom: number): number {
  const center = (side - 1) / 2;
  const source = center + (target - center - shift) / zoom;
  return Math.min(Math.max(source, 0), side - 1.001);
}

/**
 * Applies the typical errors of an image-editing model to a square RGB `image` and returns a PNG.
 * Shares no code with the server's alignment, so that the two cannot have a common bug.
 */
export async function distortImage(image: Buffer, distortion: Distortion): Promise<Buffer> {
  const { shift, zoom, gain, offset } = distortion;
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const side = info.width;
  const rowLength = side * CHANNEL_COUNT;
  const output = new Uint8ClampedArray(data.length);
  const interpolateRow = (index: number, fraction: number): number =>
    data[index] * (1 - fraction) + data[index + CHANNEL_COUNT] * fraction;

  for (let y = 0; y < side; y += 1) {
    const sourceY = getSourceCoordinate(y, side, shift.y, zoom.y);
    const fractionY = sourceY - Math.floor(sourceY);
    for (let x = 0; x < side; x += 1) {
      const sourceX = getSourceCoordinate(x, side, shift.x, zoom.x);
      const fractionX = sourceX - Math.floor(sourceX);
      const sourceIndex = Math.floor(sourceY) * rowLength + Math.floor(sourceX) * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        const upper = interpolateRow(sourceIndex + channel, fractionX);
        const lower = interpolateRow(sourceIndex + rowLength + channel, fractionX);
        const value = upper * (1 - fractionY) + lower * fractionY;
        output[y * rowLength + x * CHANNEL_COUNT + channel] = value * gain[channel] + offset;
      }
    }
  }
  return sharp(output, { raw: info }).png({ compressionLevel: 0 }).toBuffer();
}
