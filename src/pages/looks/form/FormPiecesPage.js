import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useHeldPage } from '../../../hooks';
import { isSameValue } from '../../../utilities';
import { useIdSelection } from '../../shared';
import { LookPicker } from './LookPicker';

const PAUSE_MS = 1500;

/** Picks pieces for the `look` that is open in the form with the route key `formKey`. */
export const FormPiecesPage = () => {
  const navigation = useNavigation();
  const { look, formKey } = useRoute().params;
  const { selected, toggle } = useIdSelection(look.jewelryIds);
  useHeldPage(!isSameValue([...selected], look.jewelryIds));

  // The form and its draft get the ticks in a pause and on leaving: redrawing it for each is slow.
  const send = useEffectEvent(() =>
    navigation.dispatch({
      ...CommonActions.setParams({ pickedIds: [...selected] }),
      source: formKey,
    })
  );
  useEffect(() => {
    const timer = setTimeout(() => send(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [selected]);
  useEffect(
    // Params that are set while the navigator is still removing this page would be overwritten.
    () => navigation.addListener('beforeRemove', () => Promise.resolve().then(() => send())),
    [navigation]
  );

  return (
    <LookPicker look={look} selected={selected} onToggle={toggle} onDone={navigation.goBack} />
  );
};
