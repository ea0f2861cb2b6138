import { strToU8, zipSync } from 'fflate';

import { waitUntilUnlocked } from '../authentication';
import { finishPage } from '../transfer';

const download = async (files, { name, bytes, type }, mayHandOver) => {
  const file = await files.create(name);
  try {
    await file.append(bytes);
    return (await mayHandOver()) && (await file.share(type));
  } finally {
    await file.discard();
  }
};

/** A browser saves one file at a time, so attachments go together in a zip. */
const zipOf = async (attachments, photos) => {
  const entries = {};
  for (const { name, fileName } of attachments) entries[name] = await photos.readBytes(fileName);
  return zipSync(entries, { level: 0 });
};

const handOver = async (device, page, output, mayHandOver) => {
  const { name, html, attachments } = page;
  const save = file => download(device.files, file, mayHandOver);
  const isDelivered = await (output === 'download'
    ? save({ name: `${name}.html`, bytes: strToU8(html), type: 'text/html' })
    : device.printer.print(page, { localeTag: device.locale.tag, mayHandOver }));
  // A phone shares the attachments together with its PDF.
  if (!isDelivered || output === 'pdf' || attachments.length === 0) return isDelivered;
  const bytes = await zipOf(attachments, device.photos);
  return save({ name: `${name}-papers.zip`, bytes, type: 'application/zip' });
};

/** What this device can do with a document: `pdf`, or `print` and `download`. */
const outputs =
  () =>
  (dispatch, getState, { device }) =>
    device.printer.outputs;

/**
 * Finishes a document as `finishPage` takes it, and hands it to `output` under the document's
 * `fileName`, with its `attachments`: stored files, as `{ fileName, name }`. Resolves to
 * `{ isDelivered, missingPhotos }`, where a missing attachment counts too.
 */
const deliver =
  (document, output, task = {}) =>
  async (dispatch, getState, { device }) => {
    const { html, missingPhotos } = await finishPage(document, device.photos, task);
    const { fileName: name, attachments: wanted = [] } = document;
    const stored = new Set(wanted.length > 0 ? await device.photos.list() : []);
    const attachments = wanted.filter(({ fileName }) => stored.has(fileName));
    const mayHandOver = () => waitUntilUnlocked(getState, task.signal);
    return {
      isDelivered: await handOver(device, { name, html, attachments }, output, mayHandOver),
      missingPhotos: missingPhotos + wanted.length - attachments.length,
    };
  };

export const PrintActions = { outputs, deliver };
