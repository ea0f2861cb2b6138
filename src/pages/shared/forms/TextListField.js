import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNameSuffix, splitAtCommas } from '../../../records';
import { foldText, groupInto, tidyLine } from '../../../utilities';
import { Chip, ChipRow, IconAction, TextField } from '../../../widgets';
import { FieldSuggestions } from './FieldSuggestions';

/**
 * Several names. Return, a comma or a suggestion ends one. The name being typed is already the
 * list's last, so that Save never misses it.
 */
export const TextListField = ({ value, suggests, isSuggesting, onChange, ...props }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const text = value.at(-1) === typed ? typed : '';
  const names = text ? value.slice(0, -1) : value;

  const update = (nextNames, nextText) => {
    setTyped(nextText);
    onChange(nextText ? [...nextNames, nextText] : nextNames);
  };
  const isNew = name => !names.some(other => foldText(other) === foldText(name));
  const add = (added, rest = '') => {
    const all = [...names, ...added.map(tidyLine).filter(Boolean)];
    update(
      [...groupInto(all, foldText).values()].map(([first]) => first),
      rest
    );
  };
  const onType = next => {
    // The comma in "Lee, Jr." has already ended the name by the time that its suffix is typed.
    if (names.length > 0 && isNameSuffix(next)) {
      update(names.slice(0, -1), `${names.at(-1)}, ${next.trimStart()}`);
      return;
    }
    const parts = splitAtCommas(next);
    add(parts.slice(0, -1), parts.at(-1).trimStart());
  };
  const remove = name =>
    update(
      names.filter(other => other !== name),
      text
    );

  return (
    <>
      <TextField
        {...props}
        value={text}
        onChange={onType}
        autoCapitalize="words"
        blurOnSubmit={!text}
        placeholder={names.length > 0 ? t('addAnother') : undefined}
        onSubmitEditing={() => add([text])}
        accessory={
          !!text && (
            <IconAction
              icon="plus"
              tone="accent"
              label={t('addNamed', { name: tidyLine(text) })}
              onPress={() => add([text])}
            />
          )
        }
      />
      {names.length > 0 && (
        <ChipRow>
          {names.map(name => (
            <Chip
              key={name}
              title={name}
              clearLabel={t('removeNamed', { name })}
              onClear={() => remove(name)}
            />
          ))}
        </ChipRow>
      )}
      {isSuggesting && (
        <FieldSuggestions pool={suggests} typed={text} isNew={isNew} onPick={name => add([name])} />
      )}
    </>
  );
};

TextListField.propTypes = {
  value: PropTypes.arrayOf(PropTypes.string).isRequired,
  suggests: PropTypes.string,
  isSuggesting: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
