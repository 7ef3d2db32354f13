import { createCropper } from './crop';
import { faceFromMesh, type Mesh } from './mesh';
import type { Models } from './models';
import { roughYawDeg, type Sighting } from './sighting';

const CROP_PIXELS = 384;
const CLOSE_UP_SIDES = 2.2;
/** Each pass starts from the one before, and the third barely moves. */
const SETTLING_PASSES = 3;
const MOST_DISAGREEMENT_DEG = 15;

export type MeshFitter = (
  picture: HTMLCanvasElement,
  face: Sighting,
  options: { afresh: boolean },
) => Promise<Mesh | null>;

/** The mesh is fitted to a close-up, so that it is as exact for a far face as for a near one. */
export function createMeshFitter(models: Models): MeshFitter {
  const crop = createCropper(CROP_PIXELS);

  return async (picture, face, { afresh }) => {
    const side = face.side * CLOSE_UP_SIDES;
    const { image, toPicture } = crop(picture, { center: face.center, side });

    async function fit(): Promise<Mesh | null> {
      const points = await models.fitMesh(image);
      return points && points.map(point => ({ ...toPicture(point), z: point.z * side }));
    }
    const agreesWithFinder = (mesh: Mesh): boolean =>
      Math.abs(faceFromMesh(mesh).yawDeg - roughYawDeg(face)) <= MOST_DISAGREEMENT_DEG;

    // After a sudden turn, following the last fit can lock on to a wrong pose.
    const followed = afresh ? null : await fit();
    if (followed && agreesWithFinder(followed)) return followed;

    models.forgetLastFace();
    for (let pass = 1; pass < SETTLING_PASSES; pass += 1) await fit();
    return fit();
  };
}
