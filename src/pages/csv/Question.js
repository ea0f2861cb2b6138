import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { AppText, ChipChoice, useDialogs } from '../../widgets';
import { useChooseTarget } from './useChooseTarget';

const OTHER = 'other';
const ONE_BY_ONE = 'oneByOne';

/** One question, the cells that it is about, and its options. `onSplit` shows or hides its parts. */
export const Question = ({ question, plan, text, answers, isSplit, onSplit, onAnswer }) => {
  const { t } = useTranslation('csv');
  const dialogs = useDialogs();
  const chooseTarget = useChooseTarget(plan);
  const {
    kind,
    heading,
    options,
    rareOptions = [],
    proposal,
    values,
    listParts,
    answersFor,
  } = question;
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
  const isShortened = rareOptions.length > 0;
  const isShown = option => option === value || !rareOptions.includes(option);
  const chips = options.filter(isShown).map(option => ({ value: option, label: labelOf(option) }));
  if (isShortened || kind === 'column') chips.push({ value: OTHER, label: t('questions.other') });
  if (listParts) chips.push({ value: ONE_BY_ONE, label: t('questions.oneByOne') });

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
    if (listParts) onSplit(option === ONE_BY_ONE);
    if (option === ONE_BY_ONE) return;
    const answer = option === OTHER ? await chooseOther() : option;
    if (answer) onAnswer(answersFor(answer));
  };

  return (
    <View style={[styles.question, question.isPart && styles.part]}>
      <View>
        <AppText variant="name">{wording}</AppText>
        {!!cells && (
          <AppText variant="small" tone="quiet">
            {cells}
          </AppText>
        )}
      </View>
      <ChipChoice
        label={wording}
        value={isSplit ? ONE_BY_ONE : value}
        options={chips}
        onChange={onChange}
      />
    </View>
  );
};

Question.propTypes = {
  question: PropTypes.object.isRequired,
  plan: PropTypes.object.isRequired,
  text: PropTypes.object.isRequired,
  answers: PropTypes.object.isRequired,
  isSplit: PropTypes.bool.isRequired,
  onSplit: PropTypes.func.isRequired,
  onAnswer: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  question: { gap: SPACE.small },
  part: { paddingStart: SPACE.large },
});
