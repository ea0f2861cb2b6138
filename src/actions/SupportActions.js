import { translate } from '../localization';
import { SUPPORT_ADDRESS } from '../utilities';

/** Tells `listener` whether the log holds anything, now and as that changes. Returns a stopper. */
const watchErrors =
  listener =>
  (dispatch, getState, { errorLog }) =>
    errorLog.watch(listener);

/** Opens a mail to the developer, and resolves to whether that worked. */
const write =
  ({ hasLog }) =>
  async (dispatch, getState, { device, errorLog }) =>
    device.sharing.mail({
      to: SUPPORT_ADDRESS,
      subject: translate('problems:support.subject', { version: device.appVersion }),
      body: translate('problems:support.body', { version: device.appVersion }),
      attachment: hasLog ? { name: 'error-log.txt', text: await errorLog.read() } : undefined,
    });

export const SupportActions = { watchErrors, write };
