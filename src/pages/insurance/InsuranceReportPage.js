import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { InsuranceReportActions } from '../../actions';
import { useFeedback, useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { selectPieces } from '../../selectors';
import {
  ActionButton,
  AppText,
  EmptyState,
  FigureStrip,
  ScrollBody,
  SectionCard,
  SwitchRow,
} from '../../widgets';
import { Page, TaskProgress, useLongTask } from '../shared';

const PRIVATE_DETAILS = ['locations', 'notes', 'givers'];

/** Reports on `pieceIds`, or on everything owned. Private details start switched off every time. */
export const InsuranceReportPage = () => {
  const { t } = useTranslation('insurance');
  const { pieceIds } = useRoute().params ?? {};
  const dispatch = useDispatch();
  const money = useMoney();
  const { notify, warn } = useFeedback();
  const task = useLongTask();
  const [includes, setIncludes] = useState({});

  const pieces = useSelector(selectPieces);
  const { count, appraised, paid, refusal, outputs } = useMemo(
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

  const make = async output => {
    const request = { pieceIds, includes, output };
    const { result, error } = await task.run(controls =>
      InsuranceReportActions.make(request, controls)
    );
    if (error) warn(error);
    else if (result?.missingPhotos > 0) notify(t('missingPhotos', { count: result.missingPhotos }));
  };

  const footer = task.isRunning ? (
    <TaskProgress task={task} label={t(task.fraction < 1 ? 'scaling' : 'layingOut')} />
  ) : (
    outputs.map((output, at) => (
      <ActionButton
        key={output}
        title={t(`outputs.${output}`)}
        variant={at === 0 ? 'filled' : 'outlined'}
        onPress={() => make(output)}
      />
    ))
  );

  return (
    <Page title={t('title')} footer={footer}>
      <ScrollBody>
        <AppText>{t(pieceIds ? 'covers.chosen' : 'covers.owned')}</AppText>
        <FigureStrip
          figures={[
            { label: t('pieces'), value: formatNumber(count) },
            { label: t('appraised'), value: money(appraised.total, { isBrief: true }) },
            { label: t('paid'), value: money(paid.total, { isBrief: true }) },
          ]}
        />
        {appraised.unknown > 0 && (
          <AppText variant="small" tone="quiet">
            {t('withoutAppraisal', { count: appraised.unknown })}
          </AppText>
        )}
        <SectionCard title={t('private')}>
          {PRIVATE_DETAILS.map(key => (
            <SwitchRow
              key={key}
              title={t(`includes.${key}.title`)}
              detail={t(`includes.${key}.detail`)}
              isOn={!!includes[key]}
              isDisabled={task.isRunning}
              onChange={isOn => setIncludes({ ...includes, [key]: isOn })}
            />
          ))}
        </SectionCard>
      </ScrollBody>
    </Page>
  );
};
