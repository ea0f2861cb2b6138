import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { InsuranceReportActions } from '../../actions';
import { useTask } from '../../hooks';
import { EqualColumns, TextField } from '../../widgets';

const MOST_CHARACTERS = 120;
const INPUT_PROPS = {
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  policyNumber: { autoCapitalize: 'characters', autoCorrect: false },
};

/** The user's name and policy number, which are remembered as they are typed. */
export const PolicyHolderFields = ({ value, readOnly, onChange }) => {
  const { t } = useTranslation('insurance');
  const { run } = useTask();
  const change = next => {
    onChange(next);
    run(InsuranceReportActions.rememberPolicyHolder(next), { mayOverlap: true });
  };
  return (
    <EqualColumns minWidth={130}>
      {Object.entries(INPUT_PROPS).map(([key, props]) => (
        <TextField
          key={key}
          label={t(`policyHolder.${key}`)}
          placeholder={t('optional')}
          maxLength={MOST_CHARACTERS}
          value={value[key]}
          readOnly={readOnly}
          onChange={text => change({ ...value, [key]: text })}
          {...props}
        />
      ))}
    </EqualColumns>
  );
};

PolicyHolderFields.propTypes = {
  value: PropTypes.object.isRequired,
  readOnly: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
