/**
 * The app's private pictures. Paths are relative, such as "account/photo.jpg", because iOS moves
 * the app's container on every update.
 */
export interface FileStore {
  /** What an `Image` can show. Valid for this launch only, and only for a file that exists. */
  uri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** A folder must be made before anything writes into it. Making it again does nothing. */
  makeFolder(folder: string): Promise<void>;
  /** The paths of the files directly in a folder; none when the folder is missing. */
  list(folder: string): Promise<string[]>;
  /** Replaces whatever is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
}
