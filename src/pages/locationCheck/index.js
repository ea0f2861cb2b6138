export const LOCATION_CHECK_PAGES = {};
