import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../hooks';
import { FigureCard } from '../../widgets';
import { GapsLine } from './GapsLine';

/** A sum of money over what it leaves out. An undefined `total` is not known, which is not 0. */
export const MoneyCard = ({ label, total, gaps, caption }) => {
  const { t } = useTranslation('reports');
  const value = useMoney()(total) ?? t('unknownTotal');
  return (
    <FigureCard {...{ label, value, caption }}>
      {Object.values(gaps).some(Boolean) && <GapsLine gaps={gaps} />}
    </FigureCard>
  );
};

MoneyCard.propTypes = {
  label: PropTypes.string.isRequired,
  total: PropTypes.number,
  gaps: PropTypes.object.isRequired,
  caption: PropTypes.string,
};
