import PropTypes from 'prop-types';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { lineAbove, SPACE, themedStyles } from '../../../globalStyles';
import { labelOf } from '../../../localization';
import { toFormValues } from '../../../records';
import { ActionButton, AppText, IconAction, MenuRow } from '../../../widgets';
import { FormFields } from './FormFields';
import { SectionFields } from './SectionFields';

/**
 * A repeatable group of fields. With `summaryOf`, a saved row is folded to that line until the user
 * asks to correct it, so that a new entry is never typed over an old one.
 */
export const RowsField = ({ form, fieldKey, layout, nameOf, addLabel, summaryOf, newRow = {} }) => {
  const { t } = useTranslation();
  const styles = useStyles();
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
          <AppText variant={isFolded ? 'body' : 'name'} style={styles.name}>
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
      </Fragment>
    );
  };

  const rows = form.values[fieldKey];
  const addRow = () => setRows(current => [...current, toFormValues(field.fields, newRow)]);
  if (rows.length === 0) {
    const actionText = t('piece:form.addRow');
    return (
      <MenuRow title={labelOf(field)} label={addLabel} actionText={actionText} onPress={addRow} />
    );
  }
  return (
    <View style={styles.section}>
      <SectionFields>
        {rows.map(renderRow)}
        <ActionButton
          isFlush
          variant="plain"
          icon="plus"
          title={addLabel}
          style={styles.add}
          onPress={addRow}
        />
      </SectionFields>
    </View>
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

const useStyles = themedStyles(colors => ({
  section: { ...lineAbove(colors), paddingTop: SPACE.medium },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -8,
    marginRight: -SPACE.regular,
  },
  name: { flex: 1 },
  add: { alignSelf: 'flex-start', marginVertical: -SPACE.medium },
}));
