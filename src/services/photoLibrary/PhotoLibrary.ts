export interface PhotoLibrary {
  /** Adds a JPEG from the `FileStore` to the device's photos, under a neutral name. */
  savePicture(file: string): Promise<'saved' | 'denied'>;
}
