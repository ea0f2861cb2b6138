export const AccessGates = ({ children }) => children;
