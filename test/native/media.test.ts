import {randomUUID} from 'node:crypto';
import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {documentsMedia} from '../../dev/phone/documentsMedia';
import {describeMediaStore} from '../contracts/mediaStore';

const served = {urlFor: key => `/media/${key}`, remove: jest.fn()};
const store = documentsMedia(served);

describeMediaStore("The phone's documents folder", () => ({
  store,
  async uriOf(bytes) {
    const uri = `file://${CachesDirectoryPath}/${randomUUID()}.jpg`;
    await writeFile(uri, bytes.toString('base64'), 'base64');
    return uri;
  },
}));

test("the sample market's pictures come from the preview's server", async () => {
  expect(store.urlFor('bodega/rice.png')).toBe('/media/bodega/rice.png');
  await store.remove('bodega/rice.png');
  expect(served.remove).toHaveBeenCalledWith('bodega/rice.png');
});
