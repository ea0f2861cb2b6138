import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CsvActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useEditGuard, useKeepOpenAfterUnlock, useTask } from '../../hooks';
import { joinParts } from '../../utilities';
import { ActionButton, Progress, ScrollBody, Segments } from '../../widgets';
import { ROUTES } from '../routes';
import { Page, TaskProgress, useLeaveGuard } from '../shared';
import { AllRows } from './AllRows';
import { ChangedPieces } from './ChangedPieces';
import { FirstPieces } from './FirstPieces';
import { listPlaces } from './excerpts';
import { ImportGuesses } from './ImportGuesses';
import { ImportOutcome } from './ImportOutcome';
import { ImportProblems } from './ImportProblems';
import { ImportRemarks } from './ImportRemarks';
import { SheetChoice } from './SheetChoice';
import { SheetColumns } from './SheetColumns';
import { usePlan } from './usePlan';

const VIEWS = ['summary', 'rows'];

const offerOf = ({ added, updated }, t) => {
  if (updated.length === 0) {
    return added.length > 0 ? t('import', { count: added.length }) : t('nothingToImport');
  }
  return added.length > 0
    ? t('importAndUpdate', { added: added.length, updated: updated.length })
    : t('update', { count: updated.length });
};

const noticeOf = ({ changes, unreadablePictures }, t) => {
  const pieces = changes.filter(({ after }) => after.type === 'jewelry');
  const updated = pieces.filter(({ before }) => before && !before.deleted).length;
  const added = pieces.length - updated;
  return joinParts(
    (added > 0 || updated === 0) && t('imported', { count: added }),
    updated > 0 && t('updated', { count: updated }),
    unreadablePictures.length > 0 && t('unreadablePictures', listPlaces(unreadablePictures))
  );
};

/** Shows what a sheet would add or change, lets the user correct it, and imports it. */
export const ImportPage = () => {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();
  const { file } = useRoute().params;
  const guard = useEditGuard();
  const task = useTask();
  const [view, setView] = useState('summary');
  const [filter, setFilter] = useState('all');
  const [answers, setAnswers] = useState({});
  const [fates, setFates] = useState({});
  const { plan, isCurrent } = usePlan(file, answers, fates);
  useKeepOpenAfterUnlock();
  const leave = useLeaveGuard(Object.keys({ ...answers, ...fates }).length > 0);

  const answer = kind => given =>
    setAnswers(earlier => ({ ...earlier, [kind]: { ...earlier[kind], ...given } }));
  const setFate = (rows, fate) =>
    setFates(earlier => ({ ...earlier, ...Object.fromEntries(rows.map(({ id }) => [id, fate])) }));
  const showRows = shown => {
    setFilter(shown);
    setView('rows');
  };

  const onImport = async () => {
    const { isDone } = await task.runWithProgress(options => CsvActions.importPlan(plan, options), {
      notice: result => noticeOf(result, t),
    });
    if (isDone && navigation.isFocused()) {
      leave(() => navigation.popTo(ROUTES.home, { screen: ROUTES.jewelry }));
    }
  };

  const footer = task.isBusy ? (
    <TaskProgress label={t('importing')} task={task} />
  ) : (
    <ActionButton
      variant="filled"
      title={isCurrent ? offerOf(plan, t) : t('checking')}
      isDisabled={!isCurrent || plan.added.length + plan.updated.length === 0}
      onPress={() => guard(onImport)()}
    />
  );

  return (
    <Page title={t('title')} footer={footer}>
      <View style={styles.views}>
        <Segments
          isPrimary
          label={t('views.label')}
          value={view}
          options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
          onChange={setView}
        />
        {!plan && <Progress label={t('reading', { name: file.fileName })} />}
      </View>
      {plan && view === 'rows' && (
        <AllRows plan={plan} filter={filter} onFilter={setFilter} onFate={setFate} />
      )}
      {plan && view === 'summary' && (
        <ScrollBody>
          <ImportOutcome plan={plan} />
          <ImportRemarks plan={plan} />
          <SheetChoice
            sheets={file.sheets}
            chosen={answers.sheets ?? plan.chosenSheets}
            onChange={sheets => setAnswers(earlier => ({ ...earlier, sheets }))}
          />
          <ImportGuesses plan={plan} flips={answers.flips} onFlip={answer('flips')} />
          <ChangedPieces plan={plan} onFate={setFate} onSeeAll={showRows} />
          <FirstPieces plan={plan} onFate={setFate} onSeeAll={showRows} />
          <ImportProblems problems={plan.problems} />
          {plan.tables.map(table => (
            <SheetColumns
              key={table.id}
              {...{ plan, table }}
              chosen={answers.targets}
              onChoose={answer('targets')}
            />
          ))}
        </ScrollBody>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  views: { gap: SPACE.large, paddingHorizontal: SPACE.large, paddingVertical: SPACE.small },
});
