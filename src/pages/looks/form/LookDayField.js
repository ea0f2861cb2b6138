import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem } from '../../../localization';
import { problemOfLookDay } from '../../../records';
import { isWholeDate } from '../../../utilities';
import { ActionButton } from '../../../widgets';
import { DateField } from '../../shared';
import { describeDay } from '../lookText';

/**
 * A look's one date, which is the day worn or the day planned. A date that only suits the other of
 * the two is refused, and one tap makes the look that.
 */
export const LookDayField = ({ form, dayKey, formDay, today, onChange }) => {
  const { t } = useTranslation('looks');
  const input = useRef();
  const refusal = form.problems.dateWorn ?? form.problems.plannedFor;
  const isFirstProblem = refusal === Object.values(form.problems)[0];
  useEffect(() => {
    if (refusal && isFirstProblem) input.current.focus();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- mending the name must not jump here
  }, [refusal]);

  const mismatch = formDay && problemOfLookDay(dayKey, form, today);
  const canPlan = mismatch === 'futureDate' && isWholeDate(formDay);
  const problem = canPlan ? { problem: mismatch } : refusal;

  return (
    <>
      <DateField
        ref={input}
        mayBeFuture
        isRough={dayKey === 'dateWorn'}
        label={t(`fields:labels.${dayKey}`)}
        value={form.values[dayKey]}
        error={problem && describeProblem(problem)}
        onChange={text => onChange(dayKey, text)}
      />
      {canPlan && (
        <ActionButton
          icon="calendar-arrow-right"
          title={t('plan.instead', { date: describeDay(formDay, today) })}
          onPress={() => onChange('plannedFor', formDay)}
        />
      )}
      {mismatch === 'pastPlan' && (
        <ActionButton
          icon="hanger"
          title={t('wornInstead', { date: describeDay(formDay, today) })}
          onPress={() => onChange('dateWorn', formDay)}
        />
      )}
    </>
  );
};

LookDayField.propTypes = {
  form: PropTypes.object.isRequired,
  dayKey: PropTypes.string.isRequired,
  formDay: PropTypes.string,
  today: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
