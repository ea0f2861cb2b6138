import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIdSelection } from '../shared';
import { LookPicker } from './LookPicker';

/** Picks pieces for the `look` that is open in the form with the route key `formKey`. */
export const FormPiecesPage = () => {
  const navigation = useNavigation();
  const { look, formKey } = useRoute().params;
  const { selected, toggle } = useIdSelection(look.jewelryIds);

  // Each tick goes straight to the form and its draft, so that no way of leaving loses one.
  useEffect(() => {
    navigation.dispatch({
      ...CommonActions.setParams({ pickedIds: [...selected] }),
      source: formKey,
    });
  }, [selected, formKey, navigation]);

  return (
    <LookPicker look={look} selected={selected} onToggle={toggle} onDone={navigation.goBack} />
  );
};
