export const keepRunning = work => work();
