import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectLabels } from '../../../selectors';
import { PickField } from '../../../widgets';
import { useLabelChooser } from '../useLabelChooser';

export const LabelField = ({ type, label, value, error, onChange }) => {
  const { t } = useTranslation();
  const chooseLabel = useLabelChooser({ isForForm: true });
  const name = useSelector(state => value.name ?? selectLabels(state)[type].byId.get(value)?.name);

  const onPress = async () => {
    const answer = await chooseLabel(type, value);
    if (answer) onChange(answer.id ?? '');
  };
  return (
    <PickField
      label={label}
      error={error}
      text={name}
      placeholder={t('choose')}
      onPress={onPress}
    />
  );
};

LabelField.propTypes = {
  type: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  value: PropTypes.oneOfType([PropTypes.string, PropTypes.object]).isRequired,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
