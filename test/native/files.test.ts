import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {deviceFiles} from '../../native/deviceFiles';
import {nativeError} from './support/nativeError';

const BYTES = Buffer.from('Azúcar;4,50', 'latin1');
const base64 = BYTES.toString('base64');
const name = 'Precios año 100% #2.csv';

afterEach(() => expect(readdirSync(CachesDirectoryPath)).toEqual([]));

describe('picking', () => {
  const picking = size =>
    pick.mockResolvedValue([{uri: 'content://drive/7', name, size}]);

  beforeEach(() => {
    picking(BYTES.length);
    keepLocalCopy.mockReset().mockImplementation(async ({files: [file]}) => {
      const path = `${CachesDirectoryPath}/${file.fileName}`;
      writeFileSync(path, BYTES);
      return [{status: 'success', localUri: pathToFileURL(path).href}];
    });
  });

  test('gives the bytes as they are, whatever the name', async () => {
    expect(await deviceFiles.pick(BYTES.length)).toEqual({
      status: 'picked',
      name,
      base64,
    });
  });

  test('refuses a large file before copying it', async () => {
    expect(await deviceFiles.pick(5)).toEqual({status: 'tooLarge'});
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses a large file whose size was not told', async () => {
    picking(null);
    expect(await deviceFiles.pick(5)).toEqual({status: 'tooLarge'});
  });

  test('a copy that fails is unreadable', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Offline'}]);
    expect(await deviceFiles.pick(99)).toEqual({status: 'unreadable'});
  });

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unreadable'],
  ])('%s ends as %s', async (code, status) => {
    pick.mockRejectedValue(nativeError(code));
    expect(await deviceFiles.pick(99)).toEqual({status});
  });
});

describe('saving', () => {
  const file = {name: `1/2 ${name}`, mimeType: 'text/csv', base64};

  test('hands over the bytes under a name that a file can have', async () => {
    let saved;
    saveDocuments.mockImplementation(async ({sourceUris, ...options}) => {
      const path = fileURLToPath(sourceUris[0]);
      saved = {...options, base64: readFileSync(path, 'base64')};
      return [{error: null}];
    });
    expect(await deviceFiles.save(file)).toBe('saved');
    expect(saved).toMatchObject({
      fileName: `1-2 ${name}`,
      mimeType: 'text/csv',
      base64,
    });
  });

  test('can be cancelled', async () => {
    saveDocuments.mockRejectedValue(nativeError('OPERATION_CANCELED'));
    expect(await deviceFiles.save(file)).toBe('cancelled');
  });

  test('rejects when nothing was written', async () => {
    saveDocuments.mockResolvedValue([{error: 'No data was copied'}]);
    await expect(deviceFiles.save(file)).rejects.toThrow('No data was copied');
  });
});
