export * from './PiecePicker';
