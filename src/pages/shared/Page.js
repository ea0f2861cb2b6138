import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction, PageFrame } from '../../widgets';

/** Inside the tabs, holds what ends every header. Elsewhere it is null, and pages get a back arrow. */
export const TabHeaderContext = createContext(null);

/** Every page's outer frame. Takes the props of `PageFrame`. */
export const Page = ({ actions, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabHeaderEnd = use(TabHeaderContext);
  return (
    <PageFrame
      isAboveTabs={!!tabHeaderEnd}
      leading={
        !tabHeaderEnd && (
          <IconAction icon="arrow-left" label={t('back')} onPress={navigation.goBack} />
        )
      }
      actions={
        <>
          {actions}
          {tabHeaderEnd}
        </>
      }
      {...props}
    />
  );
};

Page.propTypes = { actions: PropTypes.node };
