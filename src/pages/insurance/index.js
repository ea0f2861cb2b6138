export const InsuranceReportPage = () => null;
