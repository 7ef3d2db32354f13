import { z } from 'zod';

// A fraction of the picture's width or height. A face cut by the edge reaches past 0 and 1.
const coordinateSchema = z.number().min(-1).max(2);
const extentSchema = z.number().positive().max(3);

export const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
export type Point = z.output<typeof pointSchema>;

export const boxSchema = pointSchema.extend({ width: extentSchema, height: extentSchema });
export type Box = z.output<typeof boxSchema>;

export interface Size {
  width: number;
  height: number;
}
