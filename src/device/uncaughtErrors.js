/** Tells `listener` of each error that nothing caught, before the phone ends the app for it. */
export const watchUncaughtErrors = listener => {
  const { ErrorUtils } = globalThis;
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await listener(error);
    usualHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usualHandler);
};
