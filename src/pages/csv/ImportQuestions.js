import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AS_NEW } from '../../actions';
import { SPACE } from '../../globalStyles';
import { groupInto } from '../../utilities';
import { ActionButton, AppText, MenuRow, SectionCard } from '../../widgets';
import { QuestionList } from './QuestionList';
import { useQuestionText } from './useQuestionText';

/** The kinds of question in each group, in the order in which one answer leads to the next. */
const GROUPS = {
  columns: ['name', 'column', 'rowsOfColumn'],
  notation: ['dateOrder', 'decimalMark', 'unit', 'lostMark', 'sign'],
  values: ['value', 'otherWords'],
  rows: ['headings', 'aboutTitle', 'loneName', 'total', 'belowTotal', 'footer', 'example'],
  figures: ['amountInWords', 'sale', 'yearInWords'],
  matches: ['match'],
};

const groupOf = ({ kind }) => Object.keys(GROUPS).find(group => GROUPS[group].includes(kind));

const answersOfAll = (questions, answerOf) =>
  Object.assign({}, ...questions.map(question => question.answersFor(answerOf(question))));

const QuestionGroup = ({ group, questions, onAnswer, ...props }) => {
  const { t } = useTranslation('csv');
  const inOrder = GROUPS[group].flatMap(kind => questions.filter(one => one.kind === kind));
  const answerAll = answerOf => onAnswer(answersOfAll(questions, answerOf));

  return (
    <View style={styles.group}>
      <AppText role="heading" aria-level={3} variant="control" tone="quiet">
        {t(`questions.groups.${group}`)}
      </AppText>
      {group === 'matches' && questions.length > 1 && (
        <>
          <ActionButton title={t('questions.allNew')} onPress={() => answerAll(() => AS_NEW)} />
          <ActionButton
            title={t('questions.allKnown')}
            onPress={() => answerAll(({ options }) => options[0])}
          />
        </>
      )}
      <QuestionList questions={inOrder} onAnswer={onAnswer} {...props} />
    </View>
  );
};

QuestionGroup.propTypes = {
  group: PropTypes.string.isRequired,
  questions: PropTypes.array.isRequired,
  onAnswer: PropTypes.func.isRequired,
};

/** What the sheet leaves open. Questions that an earlier import settled are folded away. */
export const ImportQuestions = ({ plan, notices, answers, onAnswer }) => {
  const { t } = useTranslation('csv');
  const text = useQuestionText(plan);
  const [showsSettled, setShowsSettled] = useState(false);
  const open = plan.questions.filter(({ isSettled }) => !isSettled);
  const settled = plan.questions.filter(({ isSettled }) => isSettled);
  const proposed = open.filter(
    one => one.proposal && one.proposal !== one.value && !one.isAnswered
  );

  const renderGroups = questions => {
    const byGroup = groupInto(questions, groupOf);
    return Object.keys(GROUPS)
      .filter(group => byGroup.has(group))
      .map(group => (
        <QuestionGroup
          key={group}
          questions={byGroup.get(group)}
          {...{ group, plan, text, answers, onAnswer }}
        />
      ));
  };

  return (
    <>
      {open.length + notices.length > 0 && (
        <SectionCard isPadded title={t('questions.title')}>
          {notices.map(({ key, params }) => (
            <AppText key={t(key, params)}>{t(key, params)}</AppText>
          ))}
          {renderGroups(open)}
          {proposed.length > 1 && (
            <ActionButton
              title={t('questions.takeProposals', { count: proposed.length })}
              onPress={() => onAnswer(answersOfAll(proposed, ({ proposal }) => proposal))}
            />
          )}
        </SectionCard>
      )}
      {settled.length > 0 && (
        <SectionCard>
          <MenuRow
            title={t('questions.settled')}
            aria-expanded={showsSettled}
            endIcon={showsSettled ? 'chevron-up' : 'chevron-down'}
            onPress={() => setShowsSettled(!showsSettled)}
          />
          {showsSettled && <View style={styles.settled}>{renderGroups(settled)}</View>}
        </SectionCard>
      )}
    </>
  );
};

ImportQuestions.propTypes = {
  plan: PropTypes.object.isRequired,
  notices: PropTypes.array.isRequired,
  answers: PropTypes.object.isRequired,
  onAnswer: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  group: { gap: SPACE.regular },
  settled: { gap: SPACE.regular, padding: SPACE.regular, paddingTop: 0 },
});
