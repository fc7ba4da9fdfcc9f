import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {MAX_PHOTO_BYTES} from '../../models/products/mediaStore';

/** One grey pixel. */
const JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** What an <Image> would load, in base64, or null. */
async function load(url) {
  if (url.startsWith('file:')) {
    return readFile(fileURLToPath(url), 'base64').catch(() => null);
  }
  const reply = await fetch(url);
  const bytes = Buffer.from(await reply.arrayBuffer());
  return reply.ok ? bytes.toString('base64') : null;
}

/**
 * What the app expects of a MediaStore. `setUp` returns:
 * - `store`, signed in as `ownerId` if it needs that;
 * - `uriOf(bytes)`, a URI from which the store can read those bytes in Jest.
 */
export function describeMediaStore(name, setUp) {
  describe(`${name} as a MediaStore`, () => {
    let store, ownerId, uriOf;
    beforeAll(async () => {
      ({store, uriOf, ownerId = randomUUID()} = await setUp());
    });

    const put = async (bytes, uri) =>
      store.put({
        uri: uri ?? (await uriOf(bytes)),
        mimeType: 'image/jpeg',
        bytes: bytes.length,
        ownerId,
      });

    test('gives a key that a product of that owner can hold', async () => {
      expect(await put(JPEG)).toMatch(
        new RegExp(`^${ownerId}/[A-Za-z0-9][\\w.-]{0,99}$`),
      );
    });

    test('serves the photo at one steady URL as soon as it is stored', async () => {
      const key = await put(JPEG);
      expect(store.urlFor(key)).toBe(store.urlFor(key));
      expect(await load(store.urlFor(key))).toBe(JPEG.toString('base64'));
    });

    test('takes a photo of the largest size', async () => {
      const key = await put(Buffer.concat([JPEG], MAX_PHOTO_BYTES));
      const served = await load(store.urlFor(key));
      expect(Buffer.byteLength(served, 'base64')).toBe(MAX_PHOTO_BYTES);
    });

    test('keeps two copies of a photo apart', async () => {
      const [removed, kept] = await Promise.all([put(JPEG), put(JPEG)]);
      await store.remove(removed);
      expect(await load(store.urlFor(removed))).toBeNull();
      expect(await load(store.urlFor(kept))).not.toBeNull();
    });

    test('removing a photo twice succeeds', async () => {
      const key = await put(JPEG);
      await store.remove(key);
      await expect(store.remove(key)).resolves.toBeUndefined();
    });

    test("rejects a photo that it can't read", async () => {
      await expect(put(JPEG, 'file:///missing.jpg')).rejects.toBeDefined();
    });
  });
}
