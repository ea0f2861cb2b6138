import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { setSharedFormValue, useKeepOpenAfterUnlock } from '../../../hooks';
import { isSameValue } from '../../../utilities';
import { useIdSelection } from '../../shared';
import { LookPicker } from './LookPicker';

/** Picks pieces for the `look` that is open in the form `formKey`. Each tick edits its draft. */
export const FormPiecesPage = () => {
  const navigation = useNavigation();
  const { look, formKey } = useRoute().params;
  const { selected, toggle } = useIdSelection(look.jewelryIds);
  useKeepOpenAfterUnlock(!isSameValue([...selected], look.jewelryIds));

  useEffect(() => {
    setSharedFormValue(formKey, 'jewelryIds', [...selected]);
  }, [formKey, selected]);

  return (
    <LookPicker look={look} selected={selected} onToggle={toggle} onDone={navigation.goBack} />
  );
};
