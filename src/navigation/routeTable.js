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
  [ROUTES.piece]: pages.PiecePage,
  [ROUTES.pieceForm]: pages.PieceFormPage,
  [ROUTES.statusForm]: pages.StatusFormPage,
  [ROUTES.appraisalForm]: pages.AppraisalFormPage,
  [ROUTES.photoViewer]: pages.PhotoViewerPage,
  [ROUTES.look]: pages.LookPage,
  [ROUTES.lookForm]: pages.LookFormPage,
  [ROUTES.lookPieces]: pages.LookPiecesPage,
  [ROUTES.someLooks]: pages.SomeLooksPage,
  [ROUTES.travelPicker]: pages.TravelPickerPage,
  [ROUTES.wishForm]: pages.WishFormPage,
  [ROUTES.purchaseGroup]: pages.PurchaseGroupPage,
  [ROUTES.person]: pages.PersonPage,
  [ROUTES.anniversaries]: pages.AnniversariesPage,
  [ROUTES.labels]: pages.LabelsPage,
  [ROUTES.recentlyDeleted]: pages.RecentlyDeletedPage,
  [ROUTES.importPreview]: pages.ImportPage,
  [ROUTES.insuranceReport]: pages.InsuranceReportPage,
  [ROUTES.restore]: pages.RestorePage,
  [ROUTES.sync]: pages.SyncPage,
  [ROUTES.security]: pages.SecurityPage,
  [ROUTES.password]: pages.PasswordPage,
  [ROUTES.subscription]: pages.SubscriptionPage,
};
