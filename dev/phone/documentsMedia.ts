import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as uuid} from 'uuid';
import type {MediaStore} from '../../models/products/mediaStore';

// `urlFor` can't wait for the disk, so a photo's name says where it lies.
const ON_PHONE = 'phone-';

const isOnPhone = (key: string) => key.includes(`/${ON_PHONE}`);
const pathOf = (key: string) => `${DocumentDirectoryPath}/media/${key}`;

/**
 * Keeps new photos in the app's documents folder. `elsewhere` holds those of
 * the sample market and of the browser preview.
 */
export const documentsMedia = (elsewhere: MediaStore): MediaStore => ({
  async put({uri, ownerId}) {
    const key = `${ownerId}/${ON_PHONE}${uuid()}.jpg`;
    await mkdir(pathOf(ownerId));
    await copyFile(uri, pathOf(key));
    return key;
  },
  urlFor: key =>
    isOnPhone(key) ? `file://${pathOf(key)}` : elsewhere.urlFor(key),
  async remove(key) {
    if (!isOnPhone(key)) {
      await elsewhere.remove(key);
    } else if (await exists(pathOf(key))) {
      await unlink(pathOf(key));
    }
  },
});
