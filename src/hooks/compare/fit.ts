import { boundsOf, standardFraming, type Box, type FacePhoto, type Size } from '@semblante/domain';
import clamp from 'lodash-es/clamp';

/** A photo at rest in the room that the slider was given, in points. */
export interface Fit {
  viewport: Size;
  /** Where the whole photo lies, measured from the viewport's corner. */
  photo: Box;
}

/** Along one axis, in the photo's pixels. */
type Span = [from: number, to: number];

/** What must stay in view around the face, in face widths and heights: ears, hairline and neck. */
const HEAD = { side: 0.18, above: 0.3, below: 0.25 };

const lengthOf = ([from, to]: Span): number => to - from;

/** The part of a span that lies inside `outer`; all of `outer` when there is no such part. */
function within([from, to]: Span, outer: Span): Span {
  const part: Span = [Math.max(from, outer[0]), Math.min(to, outer[1])];
  return lengthOf(part) >= 1 ? part : outer;
}

function spansOf(box: Box, { width, height }: Size, outer: Span[]): Span[] {
  return [
    within([box.x * width, (box.x + box.width) * width], outer[0]),
    within([box.y * height, (box.y + box.height) * height], outer[1]),
  ];
}

const headAround = (face: Box): Box => ({
  x: face.x - face.width * HEAD.side,
  y: face.y - face.height * HEAD.above,
  width: face.width * (1 + 2 * HEAD.side),
  height: face.height * (1 + HEAD.above + HEAD.below),
});

/** Where a window of `length` starts: centred on the head, and inside the frame. */
const windowStart = (frame: Span, head: Span, length: number): number =>
  clamp((head[0] + head[1] - length) / 2, frame[0], frame[1] - length);

/** Fills `room` with the standard framing, trimming its margins but never the head. */
export function fitPhoto(photo: FacePhoto, room: Size): Fit {
  const framing = standardFraming(photo);
  const face = photo.contours ? boundsOf(photo.contours.oval) : photo.faceBox;
  const frame = spansOf(framing, photo, [
    [0, photo.width],
    [0, photo.height],
  ]);
  const head = spansOf(face ? headAround(face) : framing, photo, frame);
  const scalesToFill = ([across, down]: Span[]): number[] => [
    room.width / lengthOf(across),
    room.height / lengthOf(down),
  ];
  const scale = Math.min(Math.max(...scalesToFill(frame)), ...scalesToFill(head));
  const width = Math.min(room.width, lengthOf(frame[0]) * scale);
  const height = Math.min(room.height, lengthOf(frame[1]) * scale);
  return {
    viewport: { width, height },
    photo: {
      x: -windowStart(frame[0], head[0], width / scale) * scale,
      y: -windowStart(frame[1], head[1], height / scale) * scale,
      width: photo.width * scale,
      height: photo.height * scale,
    },
  };
}
