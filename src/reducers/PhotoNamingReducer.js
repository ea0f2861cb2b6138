import { photoNamingSlice } from '../photoQueue';

export const PhotoNamingReducer = photoNamingSlice.reducer;
