import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { InsuranceReportActions } from '../../actions';
import { useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { selectPieces } from '../../selectors';
import {
  AppText,
  EmptyState,
  FigureStrip,
  ScrollBody,
  SectionCard,
  SwitchRow,
} from '../../widgets';
import { Page, usePrinting } from '../shared';

const PRIVATE_DETAILS = ['locations', 'notes', 'givers'];

/** Reports on `pieceIds`, or on everything owned. Private details start switched off every time. */
export const InsuranceReportPage = () => {
  const { t } = useTranslation('insurance');
  const { pieceIds } = useRoute().params ?? {};
  const dispatch = useDispatch();
  const money = useMoney();
  const [includes, setIncludes] = useState({});
  const { footer, isBusy } = usePrinting((output, task) =>
    InsuranceReportActions.make({ pieceIds, includes, output }, task)
  );

  const pieces = useSelector(selectPieces);
  const { count, appraised, paid, refusal } = useMemo(
    () => dispatch(InsuranceReportActions.preview(pieceIds)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The preview reads the pieces from the store.
    [dispatch, pieceIds, pieces]
  );

  if (refusal) {
    return (
      <Page title={t('title')}>
        <ScrollBody>
          <EmptyState
            icon="file-document-outline"
            title={t(count === 0 ? 'nothing' : 'tooMany')}
            message={t(refusal.key, refusal.params)}
          />
        </ScrollBody>
      </Page>
    );
  }

  const foreign = appraised.foreign + paid.foreign;
  const notes = [
    appraised.unknown > 0 && t('withoutAppraisal', { count: appraised.unknown }),
    foreign > 0 && t('foreignAmounts', { count: foreign }),
  ].filter(Boolean);

  return (
    <Page title={t('title')} footer={footer}>
      <ScrollBody>
        <AppText>{t(pieceIds ? 'covers.chosen' : 'covers.owned')}</AppText>
        <FigureStrip
          figures={[
            { label: t('pieces'), value: formatNumber(count) },
            { label: t('appraised'), value: money(appraised.total) },
            { label: t('paid'), value: money(paid.total) },
          ]}
        />
        {notes.length > 0 && (
          <AppText variant="small" tone="quiet">
            {notes.join(' ')}
          </AppText>
        )}
        <SectionCard title={t('private')}>
          {PRIVATE_DETAILS.map(key => (
            <SwitchRow
              key={key}
              title={t(`includes.${key}.title`)}
              detail={t(`includes.${key}.detail`)}
              isOn={!!includes[key]}
              isDisabled={isBusy}
              onChange={isOn => setIncludes({ ...includes, [key]: isOn })}
            />
          ))}
        </SectionCard>
      </ScrollBody>
    </Page>
  );
};
