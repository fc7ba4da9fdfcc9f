import type {MediaFile} from '../../models/products/mediaStore';

export type PhotoOrigin = 'camera' | 'gallery';

export type PickedPhoto = Omit<MediaFile, 'ownerId'>;

export type PhotoOutcome =
  | {status: 'picked'; photo: PickedPhoto}
  /** `refused` is a permission; `unreadable` a file that is no picture. */
  | {status: 'cancelled' | 'refused' | 'noCamera' | 'unreadable'};

export interface PhotoSource {
  /** A square JPEG of at most PHOTO_SIDE pixels a side. Never rejects. */
  pick(origin: PhotoOrigin, words: CropWords): Promise<PhotoOutcome>;
}

/** The cropping screen's text, in the user's language. */
export interface CropWords {
  title: string;
  confirm: string;
  cancel: string;
}
