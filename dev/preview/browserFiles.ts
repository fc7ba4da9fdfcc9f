import type {FileExchange, FileOutcome} from '../../src/ports/files';
import {chooseFile} from './chooseFile';

const read = (file: File) =>
  new Promise<FileOutcome>(resolve => {
    const reader = new FileReader();
    reader.onerror = () => resolve({status: 'unreadable'});
    reader.onload = () =>
      resolve({
        status: 'picked',
        name: file.name,
        base64: String(reader.result).split(',')[1] ?? '',
      });
    reader.readAsDataURL(file);
  });

export const browserFiles: FileExchange = {
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    return file.size > maxBytes ? {status: 'tooLarge'} : read(file);
  },
  async save({name, mimeType, base64}) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${base64}`;
    link.download = name;
    link.click();
    return 'saved';
  },
};
