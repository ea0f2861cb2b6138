export { createLocalEntitlementService } from '../billing';
export * from './lockout';
export * from './password';
