import { ROUTES } from '../routes';
import { PurchaseGroupPage } from './PurchaseGroupPage';

export * from './ReportsPage';

export const REPORT_PAGES = {
  [ROUTES.purchaseGroup]: PurchaseGroupPage,
};
