/** Why the model gave no picture. Logs keep an error's code and drop its message. */
export class ModelError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The model gave no picture: ${code}`);
    this.code = code;
  }
}
