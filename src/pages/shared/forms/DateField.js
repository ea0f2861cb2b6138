import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { currentLocale, formatDateInput } from '../../../localization';
import { selectToday } from '../../../selectors';
import { parseDate } from '../../../utilities';
import { IconAction, TextField, useDialogs } from '../../../widgets';

// Each is the keypad that has digits and their separators.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' });
// "About 1985" needs letters too. On Android only this keyboard has them beside a row of digits.
const ROUGH_KEYBOARD = Platform.select({ android: 'visible-password', default: KEYBOARD });

/**
 * A date that is typed or picked. After typing, it is shown as it was read, in the region's form.
 */
export const DateField = ({ label, value, isRough, mayBeFuture, onChange, ...props }) => {
  const { t } = useTranslation();
  const { pickDate } = useDialogs();
  const today = useSelector(selectToday);
  const [typed, setTyped] = useState();
  const date = parseDate(value.trim(), currentLocale().dateOrder, today, { mayBeFuture }).value;

  const onType = text => {
    setTyped(text);
    onChange(text);
  };
  const onPick = async () => {
    const picked = await pickDate({ title: label, date, today, isRough, mayBeFuture });
    if (picked) onChange(picked);
  };

  return (
    <TextField
      {...props}
      label={label}
      value={date && value !== typed ? formatDateInput(date) : value}
      onChange={onType}
      onBlur={() => setTyped()}
      keyboardType={isRough ? ROUGH_KEYBOARD : KEYBOARD}
      autoCorrect={false}
      placeholder={isRough ? t('calendar.roughHint') : formatDateInput(t('calendar.pattern'))}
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
  mayBeFuture: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
