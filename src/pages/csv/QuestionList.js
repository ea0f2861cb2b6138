import PropTypes from 'prop-types';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets';
import { Question } from './Question';

const SHOWN_AT_FIRST = 12;
const SHOWN_PER_TAP = 25;

/** Questions, some at a time. A question's parts are a list of their own, so they push none out of sight. */
export const QuestionList = ({ questions, ...props }) => {
  const { t } = useTranslation('csv');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [splitByKey, setSplitByKey] = useState({});
  // A question whose parts have different answers has no value of its own.
  const isSplit = ({ key, listParts, value }) => !!listParts && (!!splitByKey[key] || !value);
  const more = Math.min(SHOWN_PER_TAP, questions.length - shown);

  return (
    <>
      {questions.slice(0, shown).map(question => (
        <Fragment key={question.key}>
          <Question
            question={question}
            isSplit={isSplit(question)}
            onSplit={isOn => setSplitByKey({ ...splitByKey, [question.key]: isOn })}
            {...props}
          />
          {isSplit(question) && <QuestionList questions={question.listParts()} {...props} />}
        </Fragment>
      ))}
      {more > 0 && (
        <ActionButton
          title={t('showMore', { count: more })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
};

QuestionList.propTypes = { questions: PropTypes.array.isRequired };
