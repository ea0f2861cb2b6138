import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEANINGS } from '../../actions';
import { SPACE } from '../../globalStyles';
import { joinParts } from '../../utilities';
import { ActionButton, PickField, SectionCard, SwitchRow, useDialogs } from '../../widgets';
import { excerptOf } from './excerpts';
import { targetOptionsOf, useChooseTarget } from './useChooseTarget';
import { useSheetCellText } from './useSheetCellText';

/** Each column with a value from it and what it becomes. A tap picks something else. */
export const SheetColumns = ({ plan, table, onAnswer }) => {
  const { t } = useTranslation('csv');
  const dialogs = useDialogs();
  const chooseTarget = useChooseTarget(plan);
  const sheetCellText = useSheetCellText();
  const { toNotes, leftOut } = plan.targets;
  const options = targetOptionsOf(plan, t);
  const unmatched = table.columns.filter(({ target }) => [toNotes, leftOut].includes(target));

  const onPick = async column => {
    const target = await chooseTarget(column.heading, column.target);
    if (target) onAnswer(column.answersFor(target));
  };
  const onSwitchUnmatched = isOn =>
    onAnswer(Object.assign(...unmatched.map(one => one.answersFor(isOn ? toNotes : leftOut))));

  const onOpenValues = async ({ heading, values }) => {
    const id = await dialogs.choose({
      title: t('columns.values', { heading: excerptOf(heading) }),
      message: t('columns.valuesHint'),
      options: values.map(value => ({
        value: value.id,
        label: sheetCellText(value.cell),
        detail: MEANINGS.includes(value.answer)
          ? t(`questions.meanings.${value.answer}`)
          : undefined,
      })),
    });
    const value = values.find(one => one.id === id);
    if (!value) return;
    const meaning = await dialogs.choose({
      title: t('questions.cell', { heading: excerptOf(heading), cell: sheetCellText(value.cell) }),
      options: [...MEANINGS, toNotes].map(one => ({
        value: one,
        label: t(`questions.meanings.${one}`),
        isSelected: one === value.answer,
      })),
    });
    if (meaning) onAnswer({ [id]: meaning });
  };

  const labelOf = target => options.find(({ value }) => value === target).label;
  const textOf = ({ target, otherTargets }) =>
    otherTargets.length > 0
      ? t('columns.byRow', { fields: [target, ...otherTargets].map(labelOf).join(t('columns.or')) })
      : labelOf(target);
  const name = joinParts(
    table.sheetName,
    table.headingRow > 1 && t('columns.fromRow', { row: table.headingRow })
  );

  return (
    <SectionCard
      title={
        plan.tables.length > 1 && name ? t('columns.titleOfTable', { name }) : t('columns.title')
      }
    >
      {unmatched.length > 1 && (
        <SwitchRow
          title={t('columns.allToNotes')}
          isOn={unmatched.some(({ target }) => target === toNotes)}
          onChange={onSwitchUnmatched}
        />
      )}
      <View style={styles.columns}>
        {table.columns.map(column => (
          <View key={column.id}>
            <PickField
              label={excerptOf(column.heading)}
              text={textOf(column)}
              hint={t('columns.sample', { sample: sheetCellText(column.sample) })}
              onPress={() => onPick(column)}
            />
            {column.values.length > 0 && (
              <View style={styles.values}>
                <ActionButton
                  isFlush
                  variant="plain"
                  title={t('columns.values', { heading: excerptOf(column.heading) })}
                  onPress={() => onOpenValues(column)}
                />
              </View>
            )}
          </View>
        ))}
      </View>
    </SectionCard>
  );
};

SheetColumns.propTypes = {
  plan: PropTypes.object.isRequired,
  table: PropTypes.object.isRequired,
  onAnswer: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  columns: { gap: SPACE.regular, padding: SPACE.regular },
  values: { alignItems: 'flex-start' },
});
