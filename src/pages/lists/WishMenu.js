import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { IconAction, useDialogs } from '../../widgets';

export const WishMenu = ({ name, onDelete }) => {
  const { t } = useTranslation();
  const { menu } = useDialogs();
  const open = () =>
    menu(name, [
      { label: t('delete'), icon: 'delete-outline', isDestructive: true, onPress: onDelete },
    ]);
  return (
    <IconAction
      icon="dots-vertical"
      label={t('moreActions')}
      accessibilityHint={name}
      onPress={open}
    />
  );
};

WishMenu.propTypes = { name: PropTypes.string.isRequired, onDelete: PropTypes.func.isRequired };
