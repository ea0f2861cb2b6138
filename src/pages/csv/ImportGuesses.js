import PropTypes from 'prop-types';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate, formatNumber } from '../../localization';
import { selectToday } from '../../selectors';
import { readDate, readDigits } from '../../utilities';
import { AppText, ChipChoice, SectionCard, Segments } from '../../widgets';
import { excerptOf } from './excerpts';
import { useSheetCellText } from './useSheetCellText';

/** Columns and titles that fit two readings. Each option shows what it makes of one of them. */
export const ImportGuesses = ({ plan, flips = {}, onFlip }) => {
  const { t } = useTranslation('csv');
  const today = useSelector(selectToday);
  const sheetCellText = useSheetCellText();
  const guesses = plan.tables
    .flatMap(({ columns }) => columns)
    .flatMap(({ heading, guesses: own }) => own.map(guess => ({ ...guess, heading })))
    .concat(plan.titleGuesses);
  if (guesses.length === 0) return null;

  const describeOption = ({ name, example }, option) => {
    if (name === 'meaning') {
      return plan.targets.fields.find(({ key }) => key === option)?.label ?? t('guesses.notes');
    }
    if (name === 'topic') return t([`guesses.topics.${option}`, 'guesses.notes']);
    if (name === 'unit') return t('guesses.measure', { number: example, unit: option });
    if (name === 'dateOrder') {
      const date = readDate(example, option, today);
      return date ? formatDate(date) : t(`guesses.${option}`);
    }
    const { whole, fraction } = readDigits(/\d[\d.,]*\d/.exec(example)[0], option);
    const number = sheetCellText(formatNumber(Number(`${whole}.${fraction}`)));
    return t(fraction ? 'guesses.decimals' : 'guesses.thousands', { number });
  };

  return (
    <SectionCard isPadded title={t('guesses.title')}>
      {guesses.map(guess => {
        const mayBeAmount = ['meaning', 'decimalMark'].includes(guess.name);
        const question = t(guess.heading ? 'guesses.question' : 'guesses.ofTitle', {
          heading: excerptOf(guess.heading ?? ''),
          example: (mayBeAmount ? sheetCellText : excerptOf)(guess.example),
        });
        const Choice = ['meaning', 'topic'].includes(guess.name) ? ChipChoice : Segments;
        return (
          <Fragment key={guess.id}>
            <AppText>{question}</AppText>
            <Choice
              label={question}
              value={flips[guess.id] ?? guess.value}
              options={guess.options.map(value => ({ value, label: describeOption(guess, value) }))}
              onChange={value => onFlip({ [guess.id]: value })}
            />
          </Fragment>
        );
      })}
    </SectionCard>
  );
};

ImportGuesses.propTypes = {
  plan: PropTypes.object.isRequired,
  flips: PropTypes.object,
  onFlip: PropTypes.func.isRequired,
};
