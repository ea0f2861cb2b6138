export * from './formats';
export * from './i18n';
export * from './messages';
