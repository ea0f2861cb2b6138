import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { formatInstant, formatNumber } from '../../localization';
import { AppText, FactRow, FigureStrip, SectionCard } from '../../widgets';
import { BringBackOffers } from './BringBackOffers';
import { NewerSideQuestion } from './NewerSideQuestion';

const outcomeOf = ({ hasAmounts, isMislabelled }) => {
  if (!hasAmounts) return 'noAmounts';
  return isMislabelled ? 'relabelled' : 'foreign';
};

/** What a checked backup holds and what restoring it changes. The rest goes to `BringBackOffers`. */
export const RestorePreview = ({ backup, preview, question, ...props }) => {
  const { t } = useTranslation('backup');
  const { holds, added, updated, conflicts, offers, missingFiles, clash } = preview;
  const { currencyChange, displacedImports, findMerged } = preview;
  const changes = [
    ...Object.entries(added).map(([kind, count]) => [`added.${kind}`, count]),
    ['updated', updated],
    ['conflicts', conflicts],
  ].filter(([, count]) => count > 0);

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
          label: t(`kinds.${kind}`, { count }),
          value: formatNumber(count),
        }))}
      />
      {missingFiles > 0 && <AppText>{t('missingFiles', { count: missingFiles })}</AppText>}
      {clash && <AppText>{t('currencyClash', { here: clash.here, saved: clash.there })}</AppText>}
      {!clash && currencyChange && (
        <AppText>{t(`currencyChange.${outcomeOf(currencyChange)}`, currencyChange)}</AppText>
      )}
      {displacedImports.length > 0 && (
        <NewerSideQuestion copies={displacedImports} findMerged={findMerged} {...question} />
      )}
      {changes.length > 0 && (
        <SectionCard title={t('changes')}>
          {changes.map(([key, count]) => (
            <FactRow key={key} label={t(key)} value={formatNumber(count)} />
          ))}
        </SectionCard>
      )}
      {offers.length > 0 && <BringBackOffers offers={offers} {...props} />}
      <AppText tone="quiet">
        {t(preview.changesAnything || offers.length > 0 ? 'promise' : 'upToDate')}
      </AppText>
    </>
  );
};

RestorePreview.propTypes = {
  backup: PropTypes.object.isRequired,
  preview: PropTypes.object.isRequired,
  question: PropTypes.object.isRequired,
};
