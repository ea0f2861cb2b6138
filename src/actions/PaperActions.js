import { translate } from '../localization';
import { PAPER_TITLE_FIELD, PAPERS_FIELD } from '../records';
import { changeByIds, commitEdits, commitForm } from '../store';
import {
  clipText,
  contentNameOf,
  MAX_PAPER_BYTES,
  UserError,
  withoutExtension,
} from '../utilities';
import { removeRow } from './saveRow';

// A PDF's signature may stand anywhere in its first kilobyte.
const isPdf = bytes => String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');

const titleOf = name =>
  Array.from(withoutExtension(name).trim()).slice(0, PAPER_TITLE_FIELD.maxLength).join('') ||
  translate('device:untitledPaper');

const storeFile = async (device, file) => {
  if (file.size > MAX_PAPER_BYTES) throw new UserError('device:paperTooLarge');
  const bytes = await file.read(0, file.size);
  if (isPdf(bytes)) {
    const fileName = contentNameOf(device.hashing.sha256(bytes), '.pdf');
    await device.photos.writeBytes(fileName, bytes);
    return fileName;
  }
  return device.photos.addPicture(bytes, { isPaper: true }).catch(error => {
    throw error.key === 'device:notAPicture' ? new UserError('device:notAPaper') : error;
  });
};

/**
 * Lets the user pick a file, and stores it: a PDF as it is, a picture without its GPS position.
 * Resolves to `{ fileName, title }`, or to null on cancel.
 */
const choose =
  (source = 'files') =>
  async (dispatch, getState, { device }) => {
    if (source !== 'files') {
      const [fileName] = (await device.photos.capture(source, { isPaper: true })).fileNames;
      if (!fileName) return null;
      await device.photos.releaseOriginal(fileName);
      return { fileName, title: titleOf('') };
    }
    const file = await device.files.pick('paper');
    if (!file) return null;
    const fileName = await storeFile(device, file).finally(file.close);
    return { fileName, title: titleOf(file.name) };
  };

const changePapers = (state, pieceId, change) =>
  changeByIds(state, 'jewelry', [pieceId], piece => {
    const papers = change(piece.papers ?? []);
    return { ...piece, papers: papers.length > 0 ? papers : undefined };
  });

/** Attaches a file that `choose` has stored, unless the piece has it already. */
const attach = (pieceId, { fileName, title }) =>
  commitEdits(state =>
    changePapers(state, pieceId, papers =>
      papers.some(paper => paper.fileName === fileName)
        ? papers
        : [
            ...papers,
            { id: fileName, fileName, title: clipText(title, PAPER_TITLE_FIELD.maxLength) },
          ]
    )
  );

const rename = (pieceId, paperId, text) =>
  commitForm([PAPER_TITLE_FIELD], { values: { title: text } }, (state, { title }) =>
    changePapers(state, pieceId, papers =>
      papers.map(paper => (paper.id === paperId ? { ...paper, title } : paper))
    )
  );

const remove = (pieceId, paperId) => removeRow(pieceId, PAPERS_FIELD, paperId);

export const PaperActions = { choose, attach, rename, remove };
