export interface ShareSheet {
  /** Offers a JPEG from the `FileStore` under a neutral name. Cancelling is no error. */
  sharePicture(file: string): Promise<void>;
}
