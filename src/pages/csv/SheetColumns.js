import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { PickField, SectionCard, SwitchRow, useDialogs } from '../../widgets';
import { glimpseOf } from './glimpse';

/** Each column with a value from it and what it becomes. A tap picks something else. */
export const SheetColumns = ({ plan, chosen = {}, onChoose }) => {
  const { t } = useTranslation('csv');
  const dialogs = useDialogs();
  const { toNotes, leftOut, fields } = plan.targets;
  const options = [
    { value: toNotes, label: t('columns.toNotes') },
    { value: leftOut, label: t('columns.leftOut') },
    ...fields.map(({ key, label }) => ({ value: key, label })),
  ];
  const columns = plan.columns.map(column => ({
    ...column,
    target: chosen[column.index] ?? column.target,
  }));
  const isField = target => target !== toNotes && target !== leftOut;
  const unmatched = columns.filter(({ target }) => !isField(target));
  const allTo = (some, target) => Object.fromEntries(some.map(({ index }) => [index, target]));

  const onPick = async column => {
    const target = await dialogs.choose({
      title: t('columns.pick', { heading: glimpseOf(column.heading) }),
      options: options.map(option => ({ ...option, isSelected: option.value === column.target })),
    });
    if (!target || target === column.target) return;
    // A field takes one column, so the one that had it goes to Notes.
    const displaced = columns.filter(other => isField(target) && other.target === target);
    onChoose({ ...allTo(displaced, toNotes), [column.index]: target });
  };

  return (
    <SectionCard title={t('columns.title')}>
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
            key={column.index}
            label={glimpseOf(column.heading)}
            text={options.find(({ value }) => value === column.target).label}
            hint={t('columns.sample', { sample: glimpseOf(column.sample) })}
            onPress={() => onPick(column)}
          />
        ))}
      </View>
    </SectionCard>
  );
};

SheetColumns.propTypes = {
  plan: PropTypes.object.isRequired,
  chosen: PropTypes.object,
  onChoose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ columns: { gap: SPACE.large, padding: SPACE.medium } });
