export const selectCanEdit = () => true;
