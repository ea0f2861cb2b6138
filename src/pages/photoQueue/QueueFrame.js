import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { IconAction } from '../../widgets';
import { Page } from '../shared';
import { UnreadableNote } from './UnreadableNote';

/** The page around each step. Closing it asks nothing, as the queue keeps what is left. */
export const QueueFrame = ({ children, ...props }) => {
  const { t } = useTranslation('photoQueue');
  const navigation = useNavigation();
  return (
    <Page
      title={t('title')}
      leading={<IconAction icon="close" label={t('common:close')} onPress={navigation.goBack} />}
      {...props}
    >
      <UnreadableNote />
      {children}
    </Page>
  );
};

QueueFrame.propTypes = { children: PropTypes.node };
