import { ROUTES } from '../routes';
import { PhotoQueuePage } from './PhotoQueuePage';
import { QueuePickerPage } from './QueuePickerPage';

export { useAddFromPhotos } from './useAddFromPhotos';
export { WaitingPhotosLine } from './WaitingPhotosLine';

export const PHOTO_QUEUE_PAGES = {
  [ROUTES.photoQueue]: PhotoQueuePage,
  [ROUTES.photoQueuePicker]: QueuePickerPage,
};
