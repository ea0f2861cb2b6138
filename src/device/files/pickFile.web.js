import { chooseFiles } from '../chooseFiles.web';
import { failAs } from '../failAs';

const TYPES = {
  sheet: '.csv,.tsv,.txt,.xlsx,.xlsm,.xls,.ods,.numbers,text/csv',
  zip: '.zip,application/zip',
  paper: 'application/pdf,image/*',
};

export const pickFile = async kind => {
  const [file] = await chooseFiles(TYPES[kind]);
  if (!file) return null;
  const read = async (offset, length) => {
    const part = file.slice(offset, offset + length);
    return new Uint8Array(await part.arrayBuffer().catch(failAs('device:cannotRead')));
  };
  return { name: file.name, size: file.size, read, close: async () => {} };
};
