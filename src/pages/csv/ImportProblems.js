import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, SectionCard } from '../../widgets';
import { excerptOf } from './excerpts';
import { useSheetCellText } from './useSheetCellText';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 50;

/** Each value that could not be read, by row and column. */
export const ImportProblems = ({ problems }) => {
  const { t } = useTranslation('csv');
  const sheetCellText = useSheetCellText();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (problems.length === 0) return null;
  const more = Math.min(SHOWN_PER_TAP, problems.length - shown);

  return (
    <SectionCard isPadded title={t('problemsTitle')}>
      <AppText variant="small" tone="quiet">
        {t('problemsHint')}
      </AppText>
      {problems.slice(0, shown).map(({ row, column, heading, cell, problem, params }) => (
        <View key={`${row} ${column} ${problem}`} accessible>
          <AppText>
            {t('problemPlace', { row, heading: excerptOf(heading), cell: sheetCellText(cell) })}
          </AppText>
          <AppText variant="small" tone="bad">
            {t([`problems.${problem}`, `fields:problems.${problem}`], params)}
          </AppText>
        </View>
      ))}
      {more > 0 && (
        <ActionButton
          title={t('showMore', { count: more })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </SectionCard>
  );
};

ImportProblems.propTypes = { problems: PropTypes.array.isRequired };
