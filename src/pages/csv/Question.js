import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEANINGS } from '../../actions';
import { SPACE } from '../../globalStyles';
import { AppText, ChipChoice, useDialogs } from '../../widgets';
import { useChooseTarget } from './useChooseTarget';

const OTHER = 'other';

/** One question, the cells that it is about, and its options. */
export const Question = ({ question, plan, text, answers, onAnswer }) => {
  const { t } = useTranslation('csv');
  const dialogs = useDialogs();
  const chooseTarget = useChooseTarget(plan);
  const { kind, heading, options, proposal, values, answersFor } = question;
  const wording = text.wordingOf(question);
  const cells = text.cellsOf(question);
  // The chosen option shows at once, while the sheet is read again.
  const value =
    (values.size === 1 && options.find(one => one === answers[[...values.keys()][0]])) ||
    question.value;
  const labelOf = option => {
    const label = text.labelOf(question, option);
    return option === proposal && option !== value ? t('questions.proposed', { label }) : label;
  };
  // A value with a proposal shows only its likely meanings, and the rest are under Other.
  const isShortened = kind === 'value' && !!proposal;
  const isShown = option =>
    !isShortened || !MEANINGS.includes(option) || [proposal, value].includes(option);
  const chips = options.filter(isShown).map(option => ({ value: option, label: labelOf(option) }));
  if (isShortened || kind === 'column') chips.push({ value: OTHER, label: t('questions.other') });

  const chooseOther = () =>
    isShortened
      ? dialogs.choose({
          title: wording,
          options: options.map(one => ({
            value: one,
            label: labelOf(one),
            isSelected: one === value,
          })),
        })
      : chooseTarget(heading, value);

  const onChange = async option => {
    const answer = option === OTHER ? await chooseOther() : option;
    if (answer) onAnswer(answersFor(answer));
  };

  return (
    <View style={styles.question}>
      <View>
        <AppText variant="name">{wording}</AppText>
        {!!cells && (
          <AppText variant="small" tone="quiet">
            {cells}
          </AppText>
        )}
      </View>
      <ChipChoice label={wording} value={value} options={chips} onChange={onChange} />
    </View>
  );
};

Question.propTypes = {
  question: PropTypes.object.isRequired,
  plan: PropTypes.object.isRequired,
  text: PropTypes.object.isRequired,
  answers: PropTypes.object.isRequired,
  onAnswer: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ question: { gap: SPACE.small } });
