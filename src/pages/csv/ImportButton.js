import PropTypes from 'prop-types';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Progress } from '../../widgets';

const offerOf = ({ added, updated, declined }, t) => {
  if (updated.length > 0) {
    return added.length > 0
      ? t('importAndUpdate', { added: added.length, updated: updated.length })
      : t('update', { count: updated.length });
  }
  if (added.length > 0) return t('import', { count: added.length });
  return declined.length > 0 ? t('updateNothing') : undefined;
};

/**
 * Confirms the `plan`, or shows how far a new one has got. That is set through `ref.current(fraction)`,
 * so that the page does not draw again for each step.
 */
export const ImportButton = ({ plan, onPress, ref }) => {
  const { t } = useTranslation('csv');
  const [fraction, setFraction] = useState();
  useImperativeHandle(ref, () => setFraction, []);
  if (!plan && fraction !== undefined)
    return <Progress label={t('checking')} fraction={fraction} />;
  const offer = plan && offerOf(plan, t);
  return (
    <ActionButton
      variant="filled"
      title={offer ?? t(plan ? 'nothingToImport' : 'checking')}
      isDisabled={!offer}
      onPress={onPress}
    />
  );
};

ImportButton.propTypes = {
  plan: PropTypes.object,
  onPress: PropTypes.func.isRequired,
  ref: PropTypes.object.isRequired,
};
