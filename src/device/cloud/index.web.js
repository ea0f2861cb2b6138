/** A browser has no personal cloud, so sync is always off. */
export const createCloud = () => ({ provider: 'none', isSignedIn: async () => false });
