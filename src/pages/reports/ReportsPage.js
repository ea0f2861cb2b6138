import { ViewsPage } from '../shared';
import { GiftsReport } from '../gifts';
import { PurchaseReport } from './PurchaseReport';
import { SoldReport } from './SoldReport';
import { Statistics } from './Statistics';

const VIEWS = {
  purchases: PurchaseReport,
  gifts: GiftsReport,
  sold: SoldReport,
  statistics: Statistics,
};

export const ReportsPage = () => <ViewsPage namespace="reports" views={VIEWS} />;
