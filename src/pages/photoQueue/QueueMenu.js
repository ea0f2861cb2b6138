import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectWaitingPhotos } from '../../selectors';
import { IconAction, useDialogs } from '../../widgets';

export const QueueMenu = ({ onDrop, onAddMore }) => {
  const { t } = useTranslation('photoQueue');
  const { confirm, menu } = useDialogs();
  const { run } = useTask();
  const count = useSelector(state => selectWaitingPhotos(state).length);

  const onDropAll = async () => {
    const isSure = await confirm({
      title: t('dropAllQuestion', { count }),
      message: t('dropAllHint'),
      confirmLabel: t('dropAll'),
      isDestructive: true,
    });
    if (isSure) run(PhotoQueueActions.clear({ all: true }));
  };

  const open = () =>
    menu(t('title'), [
      { label: t('addMore'), icon: 'image-plus', onPress: onAddMore },
      { label: t('drop'), icon: 'delete-outline', onPress: onDrop },
      count > 1 && {
        label: t('dropAll'),
        icon: 'delete-sweep-outline',
        isDestructive: true,
        onPress: onDropAll,
      },
    ]);
  return <IconAction icon="dots-vertical" label={t('more')} onPress={open} />;
};

QueueMenu.propTypes = { onDrop: PropTypes.func.isRequired, onAddMore: PropTypes.func.isRequired };
