import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE, TOUCH_SIZE } from '../../../globalStyles';
import { useAreAmountsHidden } from '../../../hooks';
import { moneyInputOf, textsOfMoneyInput } from '../../../records';
import { selectCurrency } from '../../../selectors';
import { currencyMarksOf, foreignCurrencyOf, withoutCurrencyMarks } from '../../../utilities';
import { AppText, TextField, Touchable } from '../../../widgets';
import { useCurrencyChooser } from '../useCurrencyChooser';

/** Under "Hide amounts", the input shows its text only once the user taps it. */
const AmountInput = ({ value, onFocus, ...props }) => {
  const { t } = useTranslation('piece');
  const [isRevealed, setIsRevealed] = useState(!value);
  const isMasked = useAreAmountsHidden() && !isRevealed;
  return (
    <TextField
      inputMode="decimal"
      value={isMasked ? t('money.hidden') : value}
      onFocus={() => {
        setIsRevealed(true);
        onFocus?.();
      }}
      {...props}
    />
  );
};

AmountInput.propTypes = { value: PropTypes.string.isRequired, onFocus: PropTypes.func };

/**
 * An amount and its currency. The currency can be typed, or picked, as a number keypad has no
 * signs. A foreign amount also asks for its value in the collection's currency.
 */
export const MoneyField = ({ label, value, onChange, ...props }) => {
  const { t } = useTranslation('piece');
  const chooseCurrency = useCurrencyChooser();
  const ownCurrency = useSelector(selectCurrency);
  const { text, ownText } = textsOfMoneyInput(value);
  const foreign = foreignCurrencyOf(text, ownCurrency);
  // A picked currency starts the form's text but is not shown in the input, and stays picked when
  // the input is emptied.
  const [picked, setPicked] = useState(text.startsWith(`${foreign} `) ? foreign : undefined);
  const typed = picked ? text.replace(`${picked} `, '') : text;
  const currency = foreign ?? picked ?? ownCurrency;

  // Retyping an amount with its sign hides the conversion for a moment. A hidden amount must not
  // count, so it leaves the form, and returns with its currency.
  const ownTextsByCurrency = useRef({});

  const change = (nextTyped, nextPicked) => {
    const code = currencyMarksOf(nextTyped).length > 0 ? undefined : nextPicked;
    const nextText = code && nextTyped.trim() ? `${code} ${nextTyped}` : nextTyped;
    const nextForeign = foreignCurrencyOf(nextText, ownCurrency) ?? code;
    ownTextsByCurrency.current[currency] = ownText;
    setPicked(code);
    onChange(moneyInputOf(nextText, nextForeign && ownTextsByCurrency.current[nextForeign]));
  };
  const pickCurrency = async () => {
    const code = await chooseCurrency({ title: t('money.currency'), current: currency });
    if (!code || code === currency) return;
    change(withoutCurrencyMarks(typed), code === ownCurrency ? undefined : code);
  };

  return (
    <View style={styles.fields}>
      <AmountInput
        {...props}
        label={label}
        value={typed}
        onChange={next => change(next, picked)}
        accessory={
          <Touchable
            label={t('money.currencyOf', { label, currency })}
            style={styles.currency}
            onPress={pickCurrency}
          >
            <AppText variant="small" tone="accent">
              {currency}
            </AppText>
          </Touchable>
        }
      />
      {currency !== ownCurrency && (
        <AmountInput
          label={t('money.inOwnCurrency', { label, currency: ownCurrency })}
          hint={t('money.ownHint')}
          value={ownText}
          onChange={next => onChange(moneyInputOf(text, next))}
        />
      )}
    </View>
  );
};

MoneyField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.oneOfType([PropTypes.string, PropTypes.object]).isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  fields: { gap: SPACE.medium },
  currency: {
    minWidth: TOUCH_SIZE,
    paddingHorizontal: SPACE.small,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
