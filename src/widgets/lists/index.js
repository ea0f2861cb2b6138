export * from './CheckMark';
export * from './GridTile';
export * from './GroupHeading';
export * from './ItemRow';
export * from './RowList';
export * from './SearchField';
export * from './Tag';
