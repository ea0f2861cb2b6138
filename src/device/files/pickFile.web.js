import { chooseFile } from '../chooseFile.web';
import { failAs } from '../failAs';

const TYPES = { csv: '.csv,.tsv,.txt,text/csv', zip: '.zip,application/zip' };

export const pickFile = async kind => {
  const file = await chooseFile(TYPES[kind]);
  if (!file) return null;
  const read = async (offset, length) => {
    const part = file.slice(offset, offset + length);
    return new Uint8Array(await part.arrayBuffer().catch(failAs('device:cannotRead')));
  };
  return { name: file.name, size: file.size, read, close: async () => {} };
};
