import PropTypes from 'prop-types';
import { createContext, use, useMemo, useState } from 'react';

import { EqualColumns } from '../../../widgets';
import { FieldSuggestions } from './FieldSuggestions';
import { FormField } from './FormField';
import { memoFormPart } from './memoFormPart';

/**
 * The path of the field last typed in, and its setter. Suggestions stay until another field takes
 * over: hiding them on blur would move the page under the very tap that caused it.
 */
const FocusedFieldContext = createContext(null);

/** Keeps that path apart from the page, which need not render when the focus moves. */
export const FocusedFieldProvider = props => {
  const [path, setPath] = useState(null);
  return <FocusedFieldContext value={useMemo(() => [path, setPath], [path])} {...props} />;
};

/** A date or an amount shares its box with a button, and so needs more room than text. */
const columnWidthOf = fields => {
  if (fields.length > 2) return 70;
  return fields.some(({ kind }) => /date|money/i.test(kind)) ? 140 : 115;
};

const FormLine = memoFormPart(
  ({ keys }) => keys,
  ({ form, keys }) => {
    const [focusedPath, setFocusedPath] = use(FocusedFieldContext);
    const pathOf = field => (form.path ?? '') + field.key;
    const [firstProblemPath] = Object.keys(form.problems);
    const fields = keys.map(key => form.fields.find(field => field.key === key));
    const suggesting = fields.find(field => field.suggests && pathOf(field) === focusedPath);
    return (
      <>
        <EqualColumns minWidth={columnWidthOf(fields)}>
          {fields.map(field => (
            <FormField
              key={field.key}
              field={field}
              path={pathOf(field)}
              value={form.values[field.key]}
              problem={form.problems[pathOf(field)]}
              isFirstProblem={pathOf(field) === firstProblemPath}
              isSuggesting={field === suggesting}
              setValue={form.setValue}
              onFocus={setFocusedPath}
            />
          ))}
        </EqualColumns>
        {suggesting?.kind === 'text' && (
          <FieldSuggestions
            pool={suggesting.suggests}
            typed={form.values[suggesting.key]}
            onPick={value => form.setValue(suggesting.key, value)}
          />
        )}
      </>
    );
  }
);

/** Draws a form's fields from their descriptions. `layout` lists the keys on each line. */
export const FormFields = ({ form, layout }) =>
  layout.map(keys => <FormLine key={keys[0]} form={form} keys={keys} />);

FormFields.propTypes = {
  form: PropTypes.object.isRequired,
  layout: PropTypes.arrayOf(PropTypes.arrayOf(PropTypes.string)).isRequired,
};
