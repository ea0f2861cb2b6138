import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByQuery, foldText, memoizeByObject, tidyLine, toSearchText } from '../../utilities';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { SearchField } from '../lists';
import { MenuRow } from '../MenuRow';
import { useAnnouncement } from '../useAnnouncement';
import { DialogFrame } from './DialogFrame';

const FEW_OPTIONS = 12;
const MOST_SHOWN = 30;

const searchTextOf = memoizeByObject(option => toSearchText(option.label));
const foldedLabelOf = memoizeByObject(option => foldText(option.label));

/**
 * Answers the `value` of one of `options`, each `{ value, label, detail, count, icon, isSelected,
 * isDestructive }`. With `create(text)`, which resolves to a task's outcome, a name that
 * is not in the list can be added.
 */
export const ChoiceDialog = ({ options, create, message, onAnswer, onDismiss, ...props }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [error, setError] = useState();
  useAnnouncement(error);
  const typed = foldText(query);
  const matches = filterByQuery(options, query, searchTextOf);
  const named = options.find(option => typed && foldedLabelOf(option) === typed);
  const canCreate = !!create && !!typed && !named;

  const onType = text => {
    setQuery(text);
    setError(undefined);
  };
  const onCreate = async () => {
    const outcome = await create(query);
    if (outcome.error) setError(outcome.error);
    else if (outcome.value) onAnswer(outcome.value);
  };
  // Where names can be added, Return takes the name as typed: "Safe" is not "Bedroom safe".
  const onSubmit = () => {
    if (named) onAnswer(named.value);
    else if (canCreate) onCreate();
    else if (typed && matches.length === 1) onAnswer(matches[0].value);
  };

  return (
    <DialogFrame
      {...props}
      message={message}
      onDismiss={onDismiss}
      buttons={<ActionButton variant="plain" title={t('cancel')} onPress={onDismiss} />}
      pinned={
        (!!create || options.length > FEW_OPTIONS) && (
          <>
            <SearchField
              label={create ? t('findOrAdd') : undefined}
              placeholder={create ? t('findOrAdd') : t('search')}
              autoCapitalize={create ? 'sentences' : 'none'}
              value={query}
              onChange={onType}
              onSubmitEditing={onSubmit}
            />
            {!!error && (
              <AppText role="alert" variant="small" tone="bad">
                {error}
              </AppText>
            )}
          </>
        )
      }
    >
      {canCreate && (
        <MenuRow
          isBare
          icon="plus"
          tone="accent"
          title={t('addNamed', { name: tidyLine(query) })}
          onPress={onCreate}
        />
      )}
      {matches.slice(0, MOST_SHOWN).map(option => (
        <MenuRow
          key={String(option.value)}
          isBare
          icon={option.icon}
          title={option.label}
          detail={option.detail}
          value={option.count?.toString()}
          tone={(option.isDestructive && 'bad') || (option.isSelected && 'accent') || undefined}
          endIcon={option.isSelected ? 'check' : undefined}
          aria-current={option.isSelected}
          onPress={() => onAnswer(option.value)}
        />
      ))}
      {matches.length === 0 && !!typed && !create && (
        <AppText tone="quiet" isCentered>
          {t('noMatches')}
        </AppText>
      )}
      {matches.length > MOST_SHOWN && (
        <AppText variant="small" tone="quiet" isCentered>
          {t('searchForMore', { count: MOST_SHOWN })}
        </AppText>
      )}
    </DialogFrame>
  );
};

ChoiceDialog.propTypes = {
  options: PropTypes.arrayOf(PropTypes.object).isRequired,
  create: PropTypes.func,
  message: PropTypes.string,
  onAnswer: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};
