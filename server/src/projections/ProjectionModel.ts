import type { Choice, FacePhoto } from '@semblante/domain';

export interface ModelRequest {
  /** A square crop of the face, as a PNG. */
  picture: Buffer;
  /** That picture's size, and where the face is in it. */
  face: FacePhoto;
  choices: readonly Choice[];
  /** The choices in words. */
  prompt: string;
  seed: number;
  /** Aborts when the time is up. */
  signal: AbortSignal;
}

export interface ProjectionModel {
  name: string;
  /** Whether its pictures may be called AI-generated. */
  generative: boolean;
  /** Resolves to the edited picture, a PNG or JPEG, or to null when the model declines. */
  edit(request: ModelRequest): Promise<Buffer | null>;
}
