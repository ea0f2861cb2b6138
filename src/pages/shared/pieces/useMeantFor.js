import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { PersonActions } from '../../../actions';
import { useEditGuard, useFeedback, useTask } from '../../../hooks';
import { isOwned } from '../../../records';
import { selectPool, selectRecord } from '../../../selectors';
import { tidyLine } from '../../../utilities';
import { useDialogs } from '../../../widgets';

const NOBODY = '';

/** Gives `setMeantFor(ids)`, which asks who the pieces are for, and resolves to true once saved. */
export const useMeantFor = () => {
  const { t } = useTranslation('gifts');
  const store = useStore();
  const { choose } = useDialogs();
  const { notify } = useFeedback();
  const { run } = useTask();
  const guard = useEditGuard();

  return guard(async ids => {
    const state = store.getState();
    const owned = ids.map(id => selectRecord(state, 'jewelry', id)).filter(isOwned);
    const count = owned.length;
    if (count === 0) {
      notify(t('meantFor.noneOwned'));
      return false;
    }

    const name = await choose({
      title: t('sides.meant'),
      message: count < ids.length ? t('meantFor.gone', { count: ids.length - count }) : undefined,
      options: [
        ...(owned.some(piece => piece.meantFor)
          ? [{ value: NOBODY, label: t('meantFor.nobody'), icon: 'close' }]
          : []),
        ...selectPool('person')(state).map(person => ({ value: person.name, label: person.name })),
      ],
      create: async text => ({ value: tidyLine(text) }),
    });
    if (name === undefined) return false;

    const notice = t(name ? 'meantFor.set' : 'meantFor.cleared', {
      count,
      name,
      piece: owned[0].name,
    });
    const { isDone, problems, error } = await run(PersonActions.setMeantFor(ids, name), { notice });
    if (problems) notify(error);
    return !!isDone;
  });
};
