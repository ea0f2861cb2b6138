import { ROUTES } from '../routes';
import { PasswordPage } from './PasswordPage';
import { SecurityPage } from './SecurityPage';
import { SubscriptionPage } from './SubscriptionPage';

export * from './LockPage';
export * from './PaywallPage';

export const ACCESS_PAGES = {
  [ROUTES.security]: SecurityPage,
  [ROUTES.password]: PasswordPage,
  [ROUTES.subscription]: SubscriptionPage,
};
