import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../globalStyles';
import { Segments } from '../../../widgets';
import { Page } from './Page';
import { ViewActionsContext, ViewActionsSlot } from './ViewActions';
import { ViewStatesContext } from './useViewState';

/** A tab that switches between `views`, components keyed as in its namespace's `views` strings. */
export const ViewsPage = ({ namespace, views, firstView, hasAddButton, children }) => {
  const { t } = useTranslation(namespace);
  const [view, setView] = useState(firstView ?? Object.keys(views)[0]);
  const [viewStates] = useState(() => new Map());
  const actionsSlot = useRef();
  const Shown = views[view];
  return (
    <Page
      title={t('title')}
      hasAddButton={hasAddButton}
      actions={<ViewActionsSlot ref={actionsSlot} />}
    >
      <View style={styles.switcher}>
        <Segments
          isPrimary
          label={t('title')}
          options={Object.keys(views).map(value => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <ViewStatesContext value={viewStates}>
        <ViewActionsContext value={actionsSlot}>
          <Shown />
        </ViewActionsContext>
        {children}
      </ViewStatesContext>
    </Page>
  );
};

ViewsPage.propTypes = {
  namespace: PropTypes.string.isRequired,
  views: PropTypes.objectOf(PropTypes.elementType).isRequired,
  firstView: PropTypes.string,
  hasAddButton: PropTypes.bool,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  switcher: {
    paddingHorizontal: SPACE.large,
    paddingTop: SPACE.regular,
    paddingBottom: SPACE.small,
  },
});
