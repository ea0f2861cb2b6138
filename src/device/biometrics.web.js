export const biometrics = {
  isAvailable: async () => false,
  prompt: async () => 'failed',
  checkOwner: async () => 'absent',
};
