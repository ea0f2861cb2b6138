import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../widgets';
import { Page } from './Page';

/** Stands in for the page of a record that was deleted while it was open. */
export const GonePage = ({ title }) => {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      <EmptyState icon="delete-outline" title={t('gone')} />
    </Page>
  );
};

GonePage.propTypes = { title: PropTypes.string.isRequired };
