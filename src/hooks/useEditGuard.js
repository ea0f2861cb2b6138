export const useEditGuard = () => edit => edit;
