import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvActions } from '../../actions';
import { useEditGuard, useFeedback } from '../../hooks';
import { ActionButton, Progress, ScrollBody } from '../../widgets';
import { ROUTES } from '../routes';
import { Page } from '../shared';
import { FirstPieces } from './FirstPieces';
import { ImportGuesses } from './ImportGuesses';
import { ImportProblems } from './ImportProblems';
import { ImportSummary } from './ImportSummary';
import { SheetColumns } from './SheetColumns';
import { usePlan } from './usePlan';

/** Shows what a sheet would add, lets the owner correct it, and imports it. */
export const ImportPage = () => {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();
  const { sheet } = useRoute().params;
  const guard = useEditGuard();
  const { attempt, notify } = useFeedback();
  const [answers, setAnswers] = useState({});
  const [progress, setProgress] = useState(null);
  const isSaving = useRef(false);
  const { plan, isCurrent } = usePlan(sheet, answers);

  const answer = kind => given =>
    setAnswers(earlier => ({ ...earlier, [kind]: { ...earlier[kind], ...given } }));

  const onImport = async () => {
    if (isSaving.current) return;
    isSaving.current = true;
    setProgress(0);
    const changes = await attempt(CsvActions.importPlan(plan, { onProgress: setProgress }));
    isSaving.current = false;
    setProgress(null);
    if (!changes) return;
    const added = changes.filter(({ after }) => after.type === 'jewelry');
    notify(t('imported', { count: added.length }), changes);
    if (navigation.isFocused()) navigation.popTo(ROUTES.home, { screen: ROUTES.jewelry });
  };

  const count = plan?.pieces.length;
  const offer = count ? t('import', { count }) : t('nothingToImport');
  const footer =
    progress === null ? (
      <ActionButton
        variant="filled"
        title={isCurrent ? offer : t('checking')}
        isDisabled={!isCurrent || !count}
        onPress={() => guard(onImport)()}
      />
    ) : (
      <Progress label={t('importing')} fraction={progress} />
    );

  return (
    <Page title={t('title')} footer={footer}>
      {plan && (
        <ScrollBody>
          <ImportSummary sheet={sheet} plan={plan} />
          <ImportGuesses plan={plan} flips={answers.flips} onFlip={answer('flips')} />
          <FirstPieces plan={plan} />
          <ImportProblems problems={plan.problems} />
          <SheetColumns plan={plan} chosen={answers.targets} onChoose={answer('targets')} />
        </ScrollBody>
      )}
    </Page>
  );
};
