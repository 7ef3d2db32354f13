export const LIMITS = {
  imageBytes: 15 * 1024 * 1024,
  imagePixels: 50_000_000,
  jsonBytes: 256 * 1024,
  nameMinLength: 2,
  nameLength: 120,
  notesLength: 10_000,
  searchLength: 120,
  pageSize: 50,
  passwordMinLength: 8,
  /** bcrypt ignores every byte after this one. */
  passwordBytes: 72,
  generationsPerSession: 10,
  generationMs: 60_000,
  photoLongSide: 2048,
  thumbnailLongSide: 400,
} as const;
