import {
  CachesDirectoryPath,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type {FileExchange, FileOutcome} from '../src/ports/files';
import {errorCodeOf} from './errorCode';

const isCancel = (error: unknown) =>
  errorCodeOf(error) === errorCodes.OPERATION_CANCELED;

/** The system clears the cache of whatever this leaves behind. */
const discard = (path: string) => unlink(path).catch(() => {});

async function pickAndRead(maxBytes: number): Promise<FileOutcome> {
  // Any type, since apps disagree on what a CSV file's is.
  const [{uri, name, size}] = await pick();
  if ((size ?? 0) > maxBytes) {
    return {status: 'tooLarge'};
  }
  // The copy's URI comes back escaped, and the file module doesn't unescape.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return {status: 'unreadable'};
  }
  try {
    // A cloud drive may not have told the size.
    if ((await stat(copy.localUri)).size > maxBytes) {
      return {status: 'tooLarge'};
    }
    const base64 = await readFile(copy.localUri, 'base64');
    return {status: 'picked', name: name ?? '', base64};
  } finally {
    await discard(copy.localUri);
  }
}

export const deviceFiles: FileExchange = {
  pick: maxBytes =>
    pickAndRead(maxBytes).catch(error => ({
      status: isCancel(error) ? 'cancelled' : 'unreadable',
    })),

  async save({name, mimeType, base64}) {
    // iOS takes the saved file's name from this one's.
    const fileName = name.replace(/[/\\:]/g, '-');
    const path = `${CachesDirectoryPath}/${fileName}`;
    const escaped = path.split('/').map(encodeURIComponent).join('/');
    try {
      await writeFile(path, base64, 'base64');
      const [{error}] = await saveDocuments({
        sourceUris: [`file://${escaped}`],
        fileName,
        mimeType,
        copy: true,
      });
      if (error) {
        throw new Error(error);
      }
      return 'saved';
    } catch (error) {
      if (isCancel(error)) {
        return 'cancelled';
      }
      throw error;
    } finally {
      await discard(path);
    }
  },
};
