export * from './collections';
export * from './dates';
export * from './money';
export * from './parseDate';
export * from './parseNumber';
export * from './text';
export * from './timing';
export * from './UserError';
