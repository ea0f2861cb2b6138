import { ROUTES } from '../routes';
import { InsuranceReportPage } from './InsuranceReportPage';

export const INSURANCE_PAGES = {
  [ROUTES.insuranceReport]: InsuranceReportPage,
};
