import { boundsOf, toPixels, type Point } from '@semblante/domain';
import sharp from 'sharp';
import type { Raster } from '../../../server/src/pictures/raster';

const CHANNEL_COUNT = 3;

export async function decodeImage(image: Buffer): Promise<Raster> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function getPixel({ data, width }: Raster, { x, y }: Point) {
  const index = (y * width + x) * CHANNEL_COUNT;
  return { red: data[index], green: data[index + 1], blue: data[index + 2] };
}

/** The largest per-channel difference at `pixel`, from 0 to 255. */
export function getPixelDifference(first: Raster, second: Raster, pixel: Point) {
  const firstColor = getPixel(first, pixel);
  const secondColor = getPixel(second, pixel);
  return Math.max(
    Math.abs(firstColor.red - secondColor.red),
    Math.abs(firstColor.green - secondColor.green),
    Math.abs(firstColor.blue - secondColor.blue),
  );
}

export function getMeanDifference(first: Raster, second: Raster, pixels: Point[]) {
  const total = pixels.reduce((sum, pixel) => sum + getPixelDifference(first, second, pixel), 0);
  return total / pixels.length;
}

/** The pixel coordinates inside the bounding box of `polygon`, which is normalized to 0–1. */
export function listPixelsInBounds(image: Raster, polygon: Point[]) {
  const bounds = boundsOf(polygon.map(vertex => toPixels(vertex, image)));
  const right = Math.min(image.width, bounds.x + bounds.width);
  const bottom = Math.min(image.height, bounds.y + bounds.height);
  const pixels: Point[] = [];
  for (let y = Math.max(0, Math.ceil(bounds.y)); y < bottom; y += 1) {
    for (let x = Math.max(0, Math.ceil(bounds.x)); x < right; x += 1) pixels.push({ x, y });
  }
  return pixels;
}

/** The pixel coordinates at which some channel differs by `minDifference` or more. */
export function listChangedPixels(first: Raster, second: Raster, minDifference = 1) {
  const pixels: Point[] = [];
  for (let index = 0; index < first.width * first.height; index += 1) {
    const pixel = { x: index % first.width, y: Math.floor(index / first.width) };
    if (getPixelDifference(first, second, pixel) >= minDifference) pixels.push(pixel);
  }
  return pixels;
}
