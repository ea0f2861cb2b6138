import { strToU8 } from 'fflate';

import { waitUntilUnlocked } from '../authentication';
import { finishPage } from '../transfer';

const download = async (files, { name, html }, mayHandOver) => {
  const file = await files.create(`${name}.html`);
  try {
    await file.append(strToU8(html));
    return (await mayHandOver()) && (await file.share('text/html'));
  } finally {
    await file.discard();
  }
};

/** What this device can do with a document: `pdf`, or `print` and `download`. */
const outputs =
  () =>
  (dispatch, getState, { device }) =>
    device.printer.outputs;

/**
 * Finishes a document as `finishPage` takes it, and hands it to `output` under the document's
 * `fileName`. Resolves to `{ isDelivered, missingPhotos }`.
 */
const deliver =
  (document, output, task = {}) =>
  async (dispatch, getState, { device }) => {
    const { html, missingPhotos } = await finishPage(document, device.photos, task);
    const page = { name: document.fileName, html };
    const mayHandOver = () => waitUntilUnlocked(getState, task.signal);
    const isDelivered = await (output === 'download'
      ? download(device.files, page, mayHandOver)
      : device.printer.print(page, { localeTag: device.locale.tag, mayHandOver }));
    return { isDelivered, missingPhotos };
  };

export const PrintActions = { outputs, deliver };
