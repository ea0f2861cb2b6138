import { ROUTES } from '../routes';
import { LocationCheckPage } from './LocationCheckPage';

export * from './LocationCheckLink';

export const LOCATION_CHECK_PAGES = { [ROUTES.locationCheck]: LocationCheckPage };
