export * from './AppraisalFormPage';
export * from './JewelryPage';
export * from './PhotoViewerPage';
export * from './PieceFormPage';
export * from './PiecePage';
export * from './StatusFormPage';
