export const useSyncSchedule = () => {};
