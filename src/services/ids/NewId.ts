/** Makes a random UUID. */
export type NewId = () => string;
