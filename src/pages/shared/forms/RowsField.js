import PropTypes from 'prop-types';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { labelOf } from '../../../localization';
import { toFormValues } from '../../../records';
import { ActionButton, AppText, IconAction, SectionCard } from '../../../widgets';
import { FormFields } from './FormFields';

/**
 * A repeatable group of fields. With `summaryOf`, a saved row is folded to that line until the user
 * asks to correct it, so that a new entry is never typed over an old one.
 */
export const RowsField = ({ form, fieldKey, layout, nameOf, addLabel, summaryOf, newRow = {} }) => {
  const { t } = useTranslation();
  const [unfoldedIds, setUnfoldedIds] = useState([]);
  const [removalCount, setRemovalCount] = useState(0);
  const field = form.fields.find(({ key }) => key === fieldKey);
  const setRows = change => form.setValue(fieldKey, change);

  const renderRow = (row, index) => {
    const name = nameOf(index + 1);
    const path = `${fieldKey}.${index}.`;
    const hasProblem = Object.keys(form.problems).some(key => key.startsWith(path));
    const isFolded = !!summaryOf && !!row.id && !unfoldedIds.includes(row.id) && !hasProblem;
    const unfold = () => setUnfoldedIds(ids => [...ids, row.id]);
    const setValue = (key, value) => {
      if (hasProblem) unfold();
      const change = rows =>
        rows.map((other, at) => (at === index ? { ...other, [key]: value } : other));
      form.setValue(fieldKey, change, path + key);
    };
    const remove = () => {
      setRemovalCount(count => count + 1);
      setRows(rows => rows.filter((other, at) => at !== index));
    };
    return (
      // A field keeps state, such as its currency, which must not pass to the row that moves up. A
      // new row has no id yet, so it is drawn afresh after a removal.
      <Fragment key={row.id ?? `${removalCount}/${index}`}>
        <View style={styles.head}>
          <AppText variant={isFolded ? 'body' : 'heading'} style={styles.name}>
            {isFolded ? summaryOf(row) : name}
          </AppText>
          {isFolded && (
            <IconAction icon="pencil-outline" label={t('editNamed', { name })} onPress={unfold} />
          )}
          <IconAction icon="close" label={t('removeNamed', { name })} onPress={remove} />
        </View>
        {!isFolded && (
          <FormFields
            form={{ fields: field.fields, values: row, problems: form.problems, path, setValue }}
            layout={layout}
          />
        )}
        <Divider />
      </Fragment>
    );
  };

  return (
    <SectionCard isPadded title={labelOf(field)}>
      {form.values[fieldKey].map(renderRow)}
      <ActionButton
        variant="plain"
        icon="plus"
        title={addLabel}
        style={styles.add}
        onPress={() => setRows(rows => [...rows, toFormValues(field.fields, newRow)])}
      />
    </SectionCard>
  );
};

RowsField.propTypes = {
  form: PropTypes.object.isRequired,
  fieldKey: PropTypes.string.isRequired,
  layout: PropTypes.array.isRequired,
  nameOf: PropTypes.func.isRequired,
  addLabel: PropTypes.string.isRequired,
  summaryOf: PropTypes.func,
  newRow: PropTypes.object,
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', marginVertical: -8 },
  name: { flex: 1 },
  add: { marginVertical: -8 },
});
