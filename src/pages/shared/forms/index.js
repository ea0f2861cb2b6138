export * from './DateField';
export * from './FieldSuggestions';
export * from './FormFields';
export * from './FormPage';
export * from './OptionalSection';
export * from './PhotosField';
export * from './RowsField';
