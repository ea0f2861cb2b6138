export * from './TrialButton';

export const SecurityPage = () => null;
export const PasswordPage = () => null;
export const SubscriptionPage = () => null;
