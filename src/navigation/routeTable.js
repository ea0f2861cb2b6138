import * as pages from '../pages';

const { ROUTES } = pages;

export const TABS = [
  { name: ROUTES.jewelry, page: pages.JewelryPage, title: 'jewelry:title', icon: 'diamond-stone' },
  { name: ROUTES.looks, page: pages.LooksPage, title: 'looks:title', icon: 'hanger' },
  { name: ROUTES.lists, page: pages.ListsPage, title: 'lists:title', icon: 'format-list-checks' },
  { name: ROUTES.reports, page: pages.ReportsPage, title: 'reports:title', icon: 'chart-bar' },
  { name: ROUTES.more, page: pages.MorePage, title: 'more:title', icon: 'dots-horizontal' },
];

export const STACKED_PAGES = {
  ...pages.ACCESS_PAGES,
  ...pages.BACKUP_PAGES,
  ...pages.GIFT_PAGES,
  ...pages.IMPORT_PAGES,
  ...pages.INSURANCE_PAGES,
  ...pages.JEWELRY_PAGES,
  ...pages.LIST_PAGES,
  ...pages.LOCATION_CHECK_PAGES,
  ...pages.LOOK_PAGES,
  ...pages.MORE_PAGES,
  ...pages.PHOTO_QUEUE_PAGES,
  ...pages.REPORT_PAGES,
  ...pages.SYNC_PAGES,
};
