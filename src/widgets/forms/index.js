export * from './FieldFrame';
export * from './FieldRow';
export * from './PickField';
export * from './Suggestions';
export * from './TextField';
