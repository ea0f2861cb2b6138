import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AS_NEW } from '../../actions';
import { formatDate, formatNumber } from '../../localization';
import { selectToday } from '../../selectors';
import { joinParts, readDate, readDigits } from '../../utilities';
import { excerptOf } from './excerpts';
import { useRowText } from './useRowText';
import { useSheetCellText } from './useSheetCellText';

const KINDS_THAT_LIST_CELLS = [
  'column',
  'rowsOfColumn',
  'sign',
  'sale',
  'headings',
  'total',
  'belowTotal',
  'footer',
  'example',
];

/** Puts a plan's questions into words. Where it can, an option shows what it makes of a cell. */
export const useQuestionText = plan => {
  const { t } = useTranslation('csv');
  const today = useSelector(selectToday);
  const sheetCellText = useSheetCellText();
  const rowText = useRowText(plan);
  const fieldLabelOf = key => plan.targets.fields.find(field => field.key === key)?.label;
  const targetLabelOf = option => fieldLabelOf(option) ?? t(`columns.${option}`);
  const rowLabelOf = option => t(`questions.ofRows.${option}`);
  const meaningLabelOf = (option, { field }) =>
    t(`questions.meanings.${option}`, { field: fieldLabelOf(field?.key) });
  const figureLabelOf = (option, { figures, options, count }) => {
    if (option === plan.targets.toNotes) return t('questions.positions.toNotes');
    if (count === 1) return sheetCellText(figures[options.indexOf(option)]);
    return t(`questions.positions.${figures.length === 1 ? 'only' : option}`);
  };

  const LABELS = {
    name: (option, { columns }) => {
      const { heading, samples } = columns.find(({ id }) => id === option);
      return t('questions.columnWithCell', {
        heading: excerptOf(heading),
        cell: sheetCellText(samples[0]),
      });
    },
    column: targetLabelOf,
    rowsOfColumn: targetLabelOf,
    value: meaningLabelOf,
    otherWords: meaningLabelOf,
    amountInWords: figureLabelOf,
    yearInWords: figureLabelOf,
    sale: figureLabelOf,
    aboutTitle: option => rowLabelOf(option === plan.targets.leftOut ? 'nothing' : option),
    sign: option => option,
    unit: (unit, { cells }) => t('questions.measure', { number: cells[0], unit }),
    lostMark: (option, { cells }) => formatNumber(option === 'whole' ? +cells[0] : cells[0] / 1000),
    dateOrder: (option, { cells }) => {
      const date = readDate(cells[0], option, today);
      return date ? formatDate(date) : t(`questions.${option}`);
    },
    decimalMark: (option, { cells }) => {
      const { whole, fraction } = readDigits(/\d[\d.,]*\d/.exec(cells[0])[0], option);
      const number = sheetCellText(formatNumber(Number(`${whole}.${fraction}`)));
      return t(fraction ? 'questions.decimals' : 'questions.thousands', { number });
    },
    match: option => (option === AS_NEW ? t('rows.asNew') : rowText.summaryOfId(option)),
  };

  const wordingOf = ({
    kind,
    heading = '',
    cells: [cell = ''],
    count,
    row,
    isPart,
    rowText: ofRow,
  }) => {
    // The question above a part has said what is asked.
    if (isPart && ofRow) return sheetCellText(ofRow);
    return t([`questions.${isPart && kind === 'value' ? 'part' : kind}`, 'questions.cell'], {
      // A heading such as "Sold?" would give the question a second question mark.
      heading: excerptOf(heading).replace(/([^?\s]) ?\?$/, '$1'),
      cell: (kind === 'dateOrder' ? excerptOf : sheetCellText)(cell),
      count,
      place: row?.place,
    });
  };

  const cellsOf = ({ kind, cells, count, row }) => {
    if (row) return sheetCellText(joinParts(...row.cells));
    if (!KINDS_THAT_LIST_CELLS.includes(kind) && count === 1) return undefined;
    const quoted = cells.map(cell => t('questions.quoted', { cell: sheetCellText(cell) }));
    const more = count - cells.length;
    return [...quoted, ...(more > 0 ? [t('questions.more', { count: more })] : [])].join(', ');
  };

  const labelOf = (question, option) => (LABELS[question.kind] ?? rowLabelOf)(option, question);
  return { wordingOf, cellsOf, labelOf };
};
