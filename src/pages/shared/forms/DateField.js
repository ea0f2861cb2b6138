import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { currentLocale, formatDate } from '../../../localization';
import { selectToday } from '../../../selectors';
import { parseDate } from '../../../utilities';
import { IconAction, TextField, useDialogs } from '../../../widgets';

// Each is the keypad that has digits and a hyphen.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' });

/** A date that is typed or picked. What was typed is read back in words, so 03/04 cannot mislead. */
export const DateField = ({ label, value, isRough, onChange, ...props }) => {
  const { t } = useTranslation();
  const { pickDate } = useDialogs();
  const today = useSelector(selectToday);
  const { value: date } = parseDate(value.trim(), currentLocale().dateOrder, today);

  const onPick = async () => {
    const picked = await pickDate({ title: label, date, today });
    if (picked) onChange(picked);
  };

  return (
    <TextField
      {...props}
      label={label}
      value={value}
      onChange={onChange}
      keyboardType={KEYBOARD}
      autoCorrect={false}
      placeholder={t(isRough ? 'calendar.roughHint' : 'calendar.wholeHint')}
      hint={date?.length > 4 ? formatDate(date) : undefined}
      accessory={
        <IconAction
          icon="calendar-blank-outline"
          tone="quiet"
          label={t('calendar.pick')}
          accessibilityHint={label}
          onPress={onPick}
        />
      }
    />
  );
};

DateField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  isRough: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
