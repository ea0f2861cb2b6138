import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { InsuranceReportActions } from '../../actions';
import { useMoney } from '../../hooks';
import { describeProblem, formatNumber } from '../../localization';
import { selectPieces } from '../../selectors';
import {
  AppText,
  EmptyState,
  FigureStrip,
  ScrollBody,
  SectionCard,
  SwitchRow,
  TextField,
} from '../../widgets';
import { Page, usePrinting } from '../shared';
import { PolicyHolderFields } from './PolicyHolderFields';

const PRIVATE_DETAILS = ['locations', 'notes', 'givers'];

/**
 * Reports on `pieceIds`, on the claim for the lost piece `claimPieceId`, or on everything owned.
 * Private details start switched off every time, and the minimum value starts blank.
 */
export const InsuranceReportPage = () => {
  const { t } = useTranslation('insurance');
  const { pieceIds, claimPieceId } = useRoute().params ?? {};
  const dispatch = useDispatch();
  const money = useMoney();
  const [includes, setIncludes] = useState({ pictures: true, pdfs: !!claimPieceId });
  const [policyHolder, setPolicyHolder] = useState(() =>
    dispatch(InsuranceReportActions.storedPolicyHolder())
  );
  const [minimumText, setMinimumText] = useState('');
  const { value: minimum, ...reading } = dispatch(InsuranceReportActions.readMinimum(minimumText));

  const pieces = useSelector(selectPieces);
  const { count, appraised, paid, refusal, belowMinimum, claimNumber, pictureCount, pdfCount } =
    useMemo(
      () => dispatch(InsuranceReportActions.preview({ pieceIds, claimPieceId, minimum })),
      // eslint-disable-next-line react-hooks/exhaustive-deps -- The preview reads the pieces from the store.
      [dispatch, pieceIds, claimPieceId, minimum, pieces]
    );
  const { footer, isBusy } = usePrinting(
    (output, task) =>
      InsuranceReportActions.make(
        { pieceIds, claimPieceId, minimum, policyHolder, includes, output },
        task
      ),
    { isDisabled: !!(refusal || reading.problem) }
  );
  const title = t(claimPieceId ? 'claimTitle' : 'title');

  if (count + belowMinimum === 0) {
    return (
      <Page title={title}>
        <ScrollBody>
          <EmptyState icon="file-document-outline" title={t('nothing')} message={t(refusal.key)} />
        </ScrollBody>
      </Page>
    );
  }

  const describeCover = () => {
    if (belowMinimum > 0) return t('covers.fromMinimum');
    if (!claimPieceId) return t(pieceIds ? 'covers.chosen' : 'covers.owned');
    return t(claimNumber ? 'covers.claim' : 'covers.claimAlone', { claimNumber });
  };
  const sumOf = ({ total, known }) => (known > 0 ? money(total) : t('reports:unknownTotal'));
  const foreign = appraised.foreign + paid.foreign;
  const notes = [
    appraised.unknown > 0 && t('withoutAppraisal', { count: appraised.unknown }),
    foreign > 0 && t('foreignAmounts', { count: foreign }),
  ].filter(Boolean);
  const renderSwitch = (key, params) => (
    <SwitchRow
      key={key}
      title={t(`includes.${key}.title`, params)}
      detail={t(`includes.${key}.detail`)}
      isOn={!!includes[key]}
      isDisabled={isBusy}
      onChange={isOn => setIncludes({ ...includes, [key]: isOn })}
    />
  );

  return (
    <Page title={title} footer={footer}>
      <ScrollBody>
        <AppText>{describeCover()}</AppText>
        <FigureStrip
          figures={[
            { label: t('pieces', { count }), value: formatNumber(count) },
            { label: t('appraised'), value: sumOf(appraised) },
            { label: t('paid'), value: sumOf(paid) },
          ]}
        />
        {refusal && (
          <AppText tone="bad">
            {count === 0 ? t('refused.minimum') : t(refusal.key, refusal.params)}
          </AppText>
        )}
        {notes.length > 0 && (
          <AppText variant="small" tone="quiet">
            {notes.join(' ')}
          </AppText>
        )}
        <PolicyHolderFields value={policyHolder} readOnly={isBusy} onChange={setPolicyHolder} />
        {!claimPieceId && (
          <TextField
            label={t('minimum.label')}
            inputMode="decimal"
            placeholder={t('optional')}
            hint={
              belowMinimum > 0 ? t('minimum.leavesOut', { count: belowMinimum }) : t('minimum.hint')
            }
            error={reading.problem && describeProblem(reading)}
            value={minimumText}
            readOnly={isBusy}
            onChange={setMinimumText}
          />
        )}
        {pictureCount + pdfCount > 0 && (
          <SectionCard title={t('papers')}>
            {pictureCount > 0 && renderSwitch('pictures', { count: pictureCount })}
            {pdfCount > 0 && renderSwitch('pdfs', { count: pdfCount })}
          </SectionCard>
        )}
        <SectionCard title={t('private')}>
          {PRIVATE_DETAILS.map(key => renderSwitch(key))}
        </SectionCard>
      </ScrollBody>
    </Page>
  );
};
