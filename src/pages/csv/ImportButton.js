import PropTypes from 'prop-types';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Progress } from '../../widgets';

const changesOf = ({ added, updated }, t) => {
  if (updated.length > 0) {
    return added.length > 0
      ? t('importAndUpdate', { added: added.length, updated: updated.length })
      : t('update', { count: updated.length });
  }
  return added.length > 0 ? t('import', { count: added.length }) : undefined;
};

/** The choice of sheets may have scrolled out of sight by the time that the button is pressed. */
const withSheetCount = (offer, { chosenSheets: { length: chosen }, sheetsLeftOut }, t) =>
  sheetsLeftOut.length > 0
    ? t('sheets.offer', { offer, chosen, all: chosen + sheetsLeftOut.length })
    : offer;

const offerOf = (plan, t) => {
  const changes = changesOf(plan, t);
  if (changes) return withSheetCount(changes, plan, t);
  return plan.declined.length > 0 ? t('updateNothing') : undefined;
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
