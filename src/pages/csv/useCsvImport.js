import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { CsvActions } from '../../actions';
import { useEditGuard, useFeedback } from '../../hooks';
import { describeError } from '../../localization';
import { useDialogs } from '../../widgets';
import { ROUTES } from '../routes';

const BYTES_READ_AT_ONCE = 1000000;

/** Returns a function that opens the file chooser, and then the preview. */
export const useCsvImport = () => {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dialogs = useDialogs();
  const guard = useEditGuard();
  const { notify } = useFeedback();

  const onPicked = ({ name, size }) => size > BYTES_READ_AT_ONCE && notify(t('reading', { name }));

  const chooseFile = async () => {
    try {
      const sheet = await dispatch(CsvActions.pickSheet({ onPicked }));
      if (sheet) navigation.navigate(ROUTES.importPreview, { sheet });
    } catch (error) {
      // The message says what to do, so it stays until it is dismissed.
      const wantsAnother = await dialogs.confirm({
        title: t('refused'),
        message: describeError(error),
        confirmLabel: t('chooseAnother'),
        cancelLabel: t('common:close'),
      });
      if (wantsAnother) await chooseFile();
    }
  };
  return guard(chooseFile);
};
