export * from './localEntitlementService';
export * from './lockout';
export * from './password';
