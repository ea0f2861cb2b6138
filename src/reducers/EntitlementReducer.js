export const EntitlementReducer = (state = {}) => state;
