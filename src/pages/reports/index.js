export * from './gifts';
export * from './PurchaseGroupPage';
export * from './ReportsPage';
