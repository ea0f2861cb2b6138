export * from './entitlementSlice';
export * from './localEntitlementService';
