import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DraftActions } from '../../../actions';
import { useAmount } from '../../../hooks';
import { formatDate } from '../../../localization';
import { DESCRIPTION_FIELDS, isFormBlank, NEW_APPRAISAL_FIELDS } from '../../../records';
import { selectToday } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { BelowFold, MenuRow } from '../../../widgets';
import { FormFields, memoFormPart, RowsField, SectionFields } from '../../shared';

const LAYOUT = [
  ['story'],
  ['meantFor'],
  ['period', 'collectionId'],
  ['size', 'weightGrams'],
  ['lengthValue', 'lengthUnit'],
  ...DESCRIPTION_FIELDS.map(({ key }) => [key]),
  ['details'],
  ['notes'],
];
const APPRAISAL_LAYOUT = [['appraisedValue', 'appraisalDate'], ['appraiser']];
const KEYS = [...LAYOUT.flat(), 'appraisals'];

/** Whether the user has entered any of these fields. The unit of length is there from the start. */
export const hasMoreDetails = ({ fields, values }) =>
  !isFormBlank(
    fields.filter(({ key }) => KEYS.includes(key) && key !== 'lengthUnit'),
    values
  );

export const hasProblemInMoreDetails = ({ problems }) =>
  Object.keys(problems).some(path => KEYS.includes(path.split('.')[0]));

const Appraisals = memoFormPart(
  () => ['appraisals'],
  ({ form }) => {
    const { t } = useTranslation('piece');
    const dispatch = useDispatch();
    const amount = useAmount();
    const today = useSelector(selectToday);

    // The row holds typed text, which a resumed draft may have left unreadable.
    const summarize = values => {
      const { changes: appraisal } = dispatch(DraftActions.read(NEW_APPRAISAL_FIELDS, { values }));
      if (!appraisal) return t('form.unfinished');
      return joinParts(
        amount(appraisal, 'appraisedValue'),
        appraisal.appraisalDate && formatDate(appraisal.appraisalDate),
        appraisal.appraiser
      );
    };

    return (
      <RowsField
        form={form}
        fieldKey="appraisals"
        layout={APPRAISAL_LAYOUT}
        nameOf={number => t('form.appraisal', { number })}
        addLabel={t('addAppraisal')}
        summaryOf={summarize}
        newRow={form.values.appraisals.length > 0 ? { appraisalDate: today } : undefined}
      />
    );
  }
);

/** The story, the description and the appraisals, behind one row. Closing it clears nothing. */
export const MoreDetails = memoFormPart(
  () => KEYS,
  ({ form, isOpen, onOpenChange }) => {
    const { t } = useTranslation('piece');
    return (
      <>
        <MenuRow
          title={t('form.moreDetails')}
          aria-expanded={isOpen}
          endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
          onPress={() => onOpenChange(!isOpen)}
        />
        {isOpen && (
          <BelowFold>
            <SectionFields>
              <FormFields form={form} layout={LAYOUT} />
            </SectionFields>
            <Appraisals form={form} />
          </BelowFold>
        )}
      </>
    );
  }
);

MoreDetails.propTypes = {
  form: PropTypes.object.isRequired,
  isOpen: PropTypes.bool.isRequired,
  onOpenChange: PropTypes.func.isRequired,
};
