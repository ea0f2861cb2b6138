import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hideMessage } from 'react-native-flash-message';

import { CsvActions } from '../../actions';
import { useEditGuard, useFeedback, useTask } from '../../hooks';
import { useDialogs } from '../../widgets';
import { ROUTES } from '../routes';

const BYTES_READ_AT_ONCE = 200000;
// A packed workbook takes far longer to read than text of its size.
const WORKBOOK_BYTES_READ_AT_ONCE = 20000;

const takesTime = ({ name, size }) =>
  size >
  (/\.(?:xlsx?|ods|numbers)$/i.test(name) ? WORKBOOK_BYTES_READ_AT_ONCE : BYTES_READ_AT_ONCE);

/** Returns a function that opens the file chooser, and then the preview. */
export const useCsvImport = () => {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const guard = useEditGuard();
  const { notify } = useFeedback();
  const { run } = useTask();

  const onPicked = file => takesTime(file) && notify(t('reading', { name: file.name }));

  const chooseFile = async () => {
    const { value: file, error } = await run(CsvActions.pickSheet({ onPicked }), { isQuiet: true });
    // The refusal of an earlier file may still be on screen.
    if (file || error) hideMessage();
    if (file) navigation.navigate(ROUTES.importPreview, { file });
    if (!error) return;
    // The message says what to do, so it stays until it is dismissed.
    const wantsAnother = await dialogs.confirm({
      title: t('refused'),
      message: error,
      confirmLabel: t('chooseAnother'),
      cancelLabel: t('common:close'),
    });
    if (wantsAnother) await chooseFile();
  };
  return guard(chooseFile);
};
