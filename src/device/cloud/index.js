export const createCloud = () => null;
