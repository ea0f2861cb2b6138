import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CsvActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useEditGuard, useKeepOpenAfterUnlock, useTask } from '../../hooks';
import { joinParts } from '../../utilities';
import { AppText, Progress, ScrollBody, Segments } from '../../widgets';
import { ROUTES } from '../routes';
import { Page, TaskProgress, useLeaveGuard } from '../shared';
import { AllRows } from './AllRows';
import { ChangedPieces } from './ChangedPieces';
import { FirstPieces } from './FirstPieces';
import { listPlaces } from './excerpts';
import { ImportButton } from './ImportButton';
import { ImportOutcome } from './ImportOutcome';
import { ImportProblems } from './ImportProblems';
import { ImportQuestions } from './ImportQuestions';
import { ImportRemarks } from './ImportRemarks';
import { SheetChoice } from './SheetChoice';
import { SheetColumns } from './SheetColumns';
import { SheetPictures } from './SheetPictures';
import { usePlan } from './usePlan';

const VIEWS = ['summary', 'rows'];

const noticeOf = ({ addedCount, updatedCount, unreadablePictures }, t) =>
  joinParts(
    addedCount > 0 && t('imported', { count: addedCount }),
    updatedCount > 0 && t('updated', { count: updatedCount }),
    addedCount + updatedCount === 0 && t('updatedNothing'),
    unreadablePictures.length > 0 && t('unreadablePictures', listPlaces(unreadablePictures))
  );

/** What of the file is not read. */
const noticesOn = (file, { chosenSheets, sheetsLeftOut }, t) => {
  const list = sheetsLeftOut.map(cell => t('questions.quoted', { cell })).join(', ');
  return [
    ...(list ? [{ key: 'sheets.leftOut', params: { list, count: sheetsLeftOut.length } }] : []),
    ...[file, ...chosenSheets.map(at => file.sheets[at])].flatMap(({ notices = [] }) => notices),
  ];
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
  const [choices, setChoices] = useState({ answers: {} });
  const [ticks, setTicks] = useState({});
  const button = useRef();
  const onProgress = useCallback(fraction => button.current?.(fraction), []);
  const { plan, isCurrent } = usePlan(file, choices, ticks, onProgress);
  useKeepOpenAfterUnlock();
  const leave = useLeaveGuard(
    !!choices.sheets || Object.keys({ ...choices.answers, ...ticks }).length > 0
  );

  const onAnswer = given =>
    setChoices(earlier => ({ ...earlier, answers: { ...earlier.answers, ...given } }));
  const onTick = (items, isTicked) =>
    setTicks(earlier => ({
      ...earlier,
      ...Object.fromEntries(items.map(({ id }) => [id, isTicked])),
    }));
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
    <ImportButton
      ref={button}
      plan={isCurrent ? plan : undefined}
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
      <SheetPictures picturesByName={plan?.picturesByName}>
        {plan && view === 'rows' && (
          <AllRows {...{ plan, filter, onTick, onAnswer }} onFilter={setFilter} />
        )}
        {plan && view === 'summary' && (
          <ScrollBody>
            <AppText tone="quiet">{plan.fileName}</AppText>
            <SheetChoice
              sheets={file.sheets}
              chosen={choices.sheets ?? plan.chosenSheets}
              onChange={sheets => setChoices(earlier => ({ ...earlier, sheets }))}
            />
            <ImportQuestions
              {...{ plan, onAnswer }}
              answers={choices.answers}
              notices={noticesOn(file, plan, t)}
            />
            <ImportOutcome plan={plan} />
            <ImportRemarks plan={plan} />
            <ChangedPieces {...{ plan, onTick, onAnswer }} onSeeAll={showRows} />
            <FirstPieces {...{ plan, onTick, onAnswer }} onSeeAll={showRows} />
            <ImportProblems problems={plan.problems} />
            {plan.tables.map(table => (
              <SheetColumns key={table.id} {...{ plan, table, onAnswer }} />
            ))}
          </ScrollBody>
        )}
      </SheetPictures>
    </Page>
  );
};

const styles = StyleSheet.create({
  views: { gap: SPACE.large, paddingHorizontal: SPACE.large, paddingVertical: SPACE.small },
});
