export const InsuranceReportActions = {};
