export const CROPS_SINGLE_PHOTOS = false;

export const cropPicture = async () => 'cancelled';
