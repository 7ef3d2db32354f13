import { between, distance } from '@semblante/domain';
import { createCropper, type Square } from './crop';
import type { Models } from './models';
import { withoutPhantoms, type Sighting } from './sighting';

const CROP_PIXELS = 256;
const CLOSE_UP_SIDES = 3;

export interface Finder {
  findAll(picture: HTMLCanvasElement): Promise<Sighting[]>;
  /**
   * Two more looks at one face, at a fixed size and one of them mirrored. Their average depends
   * neither on the distance nor on the side, as a single look does.
   */
  lookAgain(picture: HTMLCanvasElement, face: Sighting): Promise<Sighting[]>;
}

export function createFinder(models: Models): Finder {
  const crop = createCropper(CROP_PIXELS);

  async function findIn(picture: HTMLCanvasElement, square: Square): Promise<Sighting[]> {
    const { image, toPicture } = crop(picture, square);
    return (await models.findFaces(image)).map(({ boundingBox, landmarks }) => {
      const [eye, otherEye, nose, mouth, ear, otherEar] = landmarks.map(toPicture);
      return {
        center: toPicture({ x: boundingBox.xCenter, y: boundingBox.yCenter }),
        side: boundingBox.height * square.side,
        eyes: between(eye, otherEye),
        nose,
        mouth,
        ears: square.mirrored ? [otherEar, ear] : [ear, otherEar],
      };
    });
  }

  return {
    async findAll(picture) {
      const center = { x: picture.width / 2, y: picture.height / 2 };
      const side = Math.max(picture.width, picture.height);
      return withoutPhantoms(await findIn(picture, { center, side }));
    },

    async lookAgain(picture, { center, side }) {
      const square = { center, side: side * CLOSE_UP_SIDES };
      const plain = await findIn(picture, square);
      const mirrored = await findIn(picture, { ...square, mirrored: true });
      return [...plain, ...mirrored].filter(look => distance(look.center, center) < side / 4);
    },
  };
}
