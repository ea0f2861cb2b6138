export const PHOTO_QUEUE_PAGES = {};
