import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { formatInstant, formatNumber } from '../../localization';
import { AppText, FactRow, FigureStrip, SectionCard, SwitchRow } from '../../widgets';

const aboveZero = entries => entries.filter(([, count]) => count > 0);

/** What a checked backup holds, what restoring it changes, and the offer to undo deletions. */
export const BackupOutlook = ({ backup, outlook, bringBack, onBringBack, isBusy }) => {
  const { t } = useTranslation('backup');
  const { holds, added, updated, conflicts, deletedSince, missingPhotos, currencyClash } = outlook;
  const changes = aboveZero([
    ...Object.entries(added).map(([kind, count]) => [`added.${kind}`, count]),
    ['updated', updated],
    ['conflicts', conflicts],
  ]);
  const deleted = aboveZero(Object.entries(deletedSince));
  const toggle = (type, isOn) =>
    onBringBack(isOn ? [...bringBack, type] : bringBack.filter(other => other !== type));

  return (
    <>
      <AppText role="heading" aria-level={2} variant="heading">
        {t(backup.part ? 'partMadeOn' : 'madeOn', {
          part: backup.part,
          when: formatInstant(backup.madeAt),
        })}
      </AppText>
      <FigureStrip
        figures={Object.entries(holds).map(([kind, count]) => ({
          label: t(`kinds.${kind}`),
          value: formatNumber(count),
        }))}
      />
      {missingPhotos > 0 && <AppText>{t('missingPhotos', { count: missingPhotos })}</AppText>}
      {currencyClash && <AppText tone="bad">{t('currencyClash', currencyClash)}</AppText>}
      {changes.length > 0 && (
        <SectionCard title={t('changes')}>
          {changes.map(([key, count]) => (
            <FactRow key={key} label={t(key)} value={formatNumber(count)} />
          ))}
        </SectionCard>
      )}
      {deleted.length > 0 && (
        <SectionCard title={t('deletedSince')}>
          {deleted.map(([type, count]) => (
            <SwitchRow
              key={type}
              title={t(`bringBack.${type}`, { count })}
              isOn={bringBack.includes(type)}
              isDisabled={isBusy}
              onChange={isOn => toggle(type, isOn)}
            />
          ))}
        </SectionCard>
      )}
      <AppText tone="quiet">
        {t(outlook.changesAnything || deleted.length > 0 ? 'promise' : 'upToDate')}
      </AppText>
    </>
  );
};

BackupOutlook.propTypes = {
  backup: PropTypes.object.isRequired,
  outlook: PropTypes.object.isRequired,
  bringBack: PropTypes.arrayOf(PropTypes.string).isRequired,
  onBringBack: PropTypes.func.isRequired,
  isBusy: PropTypes.bool,
};
