export * from './FieldFrame';
export * from './PickField';
export * from './Suggestions';
export * from './TextField';
