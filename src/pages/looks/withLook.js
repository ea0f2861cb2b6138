import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../hooks';
import { GonePage } from '../shared';

/** A page that draws `Detail` for the look of its `id` param, or says that the look is gone. */
export const withLook = Detail => {
  const PageOfLook = () => {
    const { t } = useTranslation('looks');
    const look = useRecord('look', useRoute().params.id);
    return look && !look.deleted ? <Detail look={look} /> : <GonePage title={t('title')} />;
  };
  return PageOfLook;
};
