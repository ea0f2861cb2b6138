import { removeUnusedFiles } from '../store';

const withDevice =
  use =>
  (...args) =>
  (dispatch, getState, { device }) =>
    use(device, ...args);

/** If the user gives up waiting, the photos stored so far go, unless something else uses them. */
const capturePhotos =
  (source, options) =>
  async (dispatch, getState, { device }) => {
    const captured = await device.photos.capture(source, options);
    if (!options.signal?.aborted) return captured;
    await dispatch(removeUnusedFiles(captured.fileNames));
    return { fileNames: [], skipped: [] };
  };

/** What pages ask of the phone that changes no record. */
export const DeviceActions = {
  appVersion: withDevice(device => device.appVersion),
  photoSources: withDevice(device => device.photos.sources),
  capturePhotos,
  cropPhoto: withDevice((device, name) => device.photos.crop(name)),
  recoverPhoto: withDevice(device => device.photos.recover()),
  releaseOriginals: withDevice((device, names) =>
    Promise.allSettled(names.map(device.photos.releaseOriginal))
  ),
  openPaper: withDevice((device, { fileName, title }) => device.sharing.view(fileName, title)),
  locatePhoto: withDevice((device, name, size) => device.photos.locate(name, size)),
  openWebLink: withDevice((device, address) => device.openWebLink(address)),
  openSettings: withDevice(device => device.sharing.openSettings()),
  share: withDevice((device, content) => device.sharing.text(content)),
  watchPresence: withDevice((device, listener) => device.presence.subscribe(listener)),
};
