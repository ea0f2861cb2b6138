import { PAPER_TITLE_FIELD } from '../records';
import { changeByIds, commitEdits, commitForm } from '../store';
import { clipText } from '../utilities';

const changePapers = (state, pieceId, change) =>
  changeByIds(state, 'jewelry', [pieceId], piece => {
    const papers = change(piece.papers ?? []);
    return { ...piece, papers: papers.length > 0 ? papers : undefined };
  });

/** Attaches a file that `DeviceActions.choosePaper` has stored. */
const attach = (pieceId, { fileName, title }) =>
  commitEdits(state =>
    changePapers(state, pieceId, papers => [
      ...papers,
      { id: fileName, fileName, title: clipText(title, PAPER_TITLE_FIELD.maxLength) },
    ])
  );

const rename = (pieceId, paperId, text) =>
  commitForm([PAPER_TITLE_FIELD], { values: { title: text } }, (state, { title }) =>
    changePapers(state, pieceId, papers =>
      papers.map(paper => (paper.id === paperId ? { ...paper, title } : paper))
    )
  );

const remove = (pieceId, paperId) =>
  commitEdits(state =>
    changePapers(state, pieceId, papers => papers.filter(({ id }) => id !== paperId))
  );

export const PaperActions = { attach, rename, remove };
