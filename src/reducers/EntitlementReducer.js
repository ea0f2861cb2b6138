import { entitlementSlice } from '../billing';

export const EntitlementReducer = entitlementSlice.reducer;
