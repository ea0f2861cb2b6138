import { UserError } from '../../utilities';
import { clearTemporaryFiles, createTemporaryFile } from './temporaryFile';
import { pickFile } from './pickFile';

const PLAIN_FILE_NAME = /^\w[\w. -]*$/;

export const files = {
  pick: pickFile,
  create: async name => {
    if (!PLAIN_FILE_NAME.test(name)) throw new UserError('device:badFileName');
    return createTemporaryFile(name);
  },
  clearTemporary: clearTemporaryFiles,
};
