export * from './LockPage';
export * from './PasswordPage';
export * from './PaywallPage';
export * from './SecurityPage';
export * from './SubscriptionPage';
