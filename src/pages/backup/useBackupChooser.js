import { useNavigation } from '@react-navigation/native';

import { BackupActions } from '../../actions';
import { useTask } from '../../hooks';
import { ROUTES } from '../routes';

// An open file cannot be a route's parameter, which must be plain data, so the route
// holds only a count of choices.
let latest = { choice: 0 };

export const chosenFile = () => latest.file;

/** Opens the file chooser, and then the restore page on the chosen file. */
export const useBackupChooser = () => {
  const navigation = useNavigation();
  const { run } = useTask();
  return async () => {
    const { value: file } = await run(BackupActions.choose());
    if (!file) return;
    latest = { choice: latest.choice + 1, file };
    navigation.navigate(ROUTES.restore, { choice: latest.choice });
  };
};
