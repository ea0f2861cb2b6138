import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../widgets';
import { packableIdsOf, usePack } from './usePack';

/** Puts a look's owned pieces on the travel list. */
export const PackButton = ({ pieces }) => {
  const { t } = useTranslation('looks');
  const pack = usePack();
  const ids = packableIdsOf(pieces);
  if (ids.length === 0) return null;
  return (
    <ActionButton icon="bag-suitcase-outline" title={t('pack.look')} onPress={() => pack(ids)} />
  );
};

PackButton.propTypes = { pieces: PropTypes.array.isRequired };
