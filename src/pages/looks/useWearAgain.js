import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LookActions } from '../../actions';
import { useEditGuard, useFeedback } from '../../hooks';
import { isOwned } from '../../records';
import { selectToday } from '../../selectors';
import { readyMadeName } from './lookName';

/** Logs a look's pieces for today. Null where that means nothing: it is today's, or all are gone. */
export const useWearAgain = (look, pieces) => {
  const { t } = useTranslation('looks');
  const { attempt, notify } = useFeedback();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const gone = pieces.filter(piece => !isOwned(piece)).length;
  if (look.dateWorn === today || gone === pieces.length) return null;

  return guard(async () => {
    const name = look.name === readyMadeName(look.dateWorn) ? readyMadeName(today) : look.name;
    const changes = await attempt(LookActions.wearAgain(look.id, name));
    if (!changes) return;
    if (changes.length === 0) notify(t('alreadyLogged'));
    else notify(gone > 0 ? t('loggedWithout', { count: gone }) : t('logged'), changes);
  });
};
