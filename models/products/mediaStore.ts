export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** Photos are cropped square and scaled down to this many pixels a side. */
export const PHOTO_SIDE = 1024;

export interface MediaFile {
  uri: string;
  mimeType: string;
  bytes: number;
  ownerId: string;
}

/** Where product photos live. The publisher supplies one. */
export interface MediaStore {
  /** Stores a copy and returns a new key, `<ownerId>/<name>`. */
  put(file: MediaFile): Promise<string>;
  urlFor(key: string): string;
  /** Removing a key that is already gone succeeds. */
  remove(key: string): Promise<void>;
}
