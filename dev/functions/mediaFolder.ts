import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

const KEY = /^[\w-]+\/[A-Za-z0-9][\w.-]*$/;

/** Photos as files, which the preview serves and the server clears. */
export function mediaFolder(folder: string) {
  function pathOf(key: string) {
    if (!KEY.test(key)) {
      throw new Error(`"${key}" is not a photo key`);
    }
    return join(folder, key);
  }
  return {
    read: async (key: string) => readFile(pathOf(key)),
    remove: async (key: string) => rm(pathOf(key), {force: true}),
    async write(key: string, bytes: Uint8Array) {
      await mkdir(dirname(pathOf(key)), {recursive: true});
      await writeFile(pathOf(key), bytes);
    },
  };
}
