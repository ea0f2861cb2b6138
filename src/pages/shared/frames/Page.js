import { useFocusEffect, useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { createContext, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ADD_BUTTON_SIZE, SPACE, TAB_BAR_HEIGHT } from '../../../globalStyles';
import { IconAction, NoticeClearanceContext, PageFrame } from '../../../widgets';

/**
 * Inside the tabs, the element that every header has beside its own actions. Elsewhere it is null, and pages get a
 * back arrow.
 */
export const TabHeaderContext = createContext(null);

/** Every page's outer frame. Takes the props of `PageFrame`, and keeps notices off its buttons. */
export const Page = ({ leading, actions, footer, hasAddButton, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabHeaderAction = use(TabHeaderContext);
  const setNoticeClearance = use(NoticeClearanceContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const clearance =
    (tabHeaderAction ? TAB_BAR_HEIGHT : 0) +
    (footer ? footerHeight : 0) +
    (hasAddButton ? ADD_BUTTON_SIZE + SPACE.large : 0);
  useFocusEffect(useCallback(() => setNoticeClearance(clearance), [setNoticeClearance, clearance]));

  return (
    <PageFrame
      footer={footer}
      onFooterHeight={setFooterHeight}
      isAboveTabs={!!tabHeaderAction}
      leading={
        leading ??
        (!tabHeaderAction && (
          <IconAction
            isRepeatable
            icon="arrow-left"
            label={t('back')}
            onPress={navigation.goBack}
          />
        ))
      }
      actions={
        <>
          {/* It comes and goes, so it stands where it moves no other button. */}
          {!leading && tabHeaderAction}
          {actions}
        </>
      }
      {...props}
    />
  );
};

Page.propTypes = {
  leading: PropTypes.node,
  actions: PropTypes.node,
  footer: PropTypes.node,
  hasAddButton: PropTypes.bool,
};
