export * from './InsuranceReportPage';
