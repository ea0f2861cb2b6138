export const EntitlementActions = {};
