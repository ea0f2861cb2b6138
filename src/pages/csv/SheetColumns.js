import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { joinParts } from '../../utilities';
import { PickField, SectionCard, SwitchRow, useDialogs } from '../../widgets';
import { excerptOf } from './excerpts';
import { useSheetCellText } from './useSheetCellText';

/** Each column with a value from it and what it becomes. A tap picks something else. */
export const SheetColumns = ({ plan, table, chosen = {}, onChoose }) => {
  const { t } = useTranslation('csv');
  const dialogs = useDialogs();
  const sheetCellText = useSheetCellText();
  const { toNotes, leftOut, fields } = plan.targets;
  const options = [
    { value: toNotes, label: t('columns.toNotes') },
    { value: leftOut, label: t('columns.leftOut') },
    ...fields.map(({ key, label }) => ({ value: key, label })),
  ];
  const columns = table.columns.map(column =>
    chosen[column.id] ? { ...column, target: chosen[column.id], otherTargets: [] } : column
  );
  const isField = target => target !== toNotes && target !== leftOut;
  const unmatched = columns.filter(({ target }) => !isField(target));
  const allTo = (some, target) => Object.fromEntries(some.map(({ id }) => [id, target]));

  const onPick = async column => {
    const target = await dialogs.choose({
      title: t('columns.pick', { heading: excerptOf(column.heading) }),
      options: options.map(option => ({ ...option, isSelected: option.value === column.target })),
    });
    if (!target) return;
    // A field takes one column, so the one that had it goes to Notes.
    const displaced = columns.filter(other => isField(target) && other.target === target);
    onChoose({ ...allTo(displaced, toNotes), [column.id]: target });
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
          onChange={isOn => onChoose(allTo(unmatched, isOn ? toNotes : leftOut))}
        />
      )}
      <View style={styles.columns}>
        {columns.map(column => (
          <PickField
            key={column.id}
            label={excerptOf(column.heading)}
            text={textOf(column)}
            hint={t('columns.sample', { sample: sheetCellText(column.sample) })}
            onPress={() => onPick(column)}
          />
        ))}
      </View>
    </SectionCard>
  );
};

SheetColumns.propTypes = {
  plan: PropTypes.object.isRequired,
  table: PropTypes.object.isRequired,
  chosen: PropTypes.object,
  onChoose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ columns: { gap: SPACE.large, padding: SPACE.medium } });
