import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../widgets';
import { packableIdsOf, usePack } from './usePack';

/** Puts a look's owned pieces on the travel list. Other props go to `ActionButton`. */
export const PackButton = ({ pieces, ...props }) => {
  const { t } = useTranslation('looks');
  const pack = usePack();
  return (
    <ActionButton title={t('pack.look')} onPress={() => pack(packableIdsOf(pieces))} {...props} />
  );
};

PackButton.propTypes = { pieces: PropTypes.array.isRequired };
