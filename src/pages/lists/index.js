export * from './ListsPage';
export * from './TravelPickerPage';
export * from './WishFormPage';
