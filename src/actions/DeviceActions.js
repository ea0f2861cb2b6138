import { translate } from '../localization';
import { SUPPORT_ADDRESS } from '../utilities';

const withDevice =
  use =>
  (...args) =>
  (dispatch, getState, { device }) =>
    use(device, ...args);

/** What pages ask of the phone that changes no record. */
export const DeviceActions = {
  appVersion: withDevice(device => device.appVersion),
  photoSources: withDevice(device => device.photos.sources),
  capturePhoto: withDevice((device, source) => device.photos.capture(source)),
  locatePhoto: withDevice((device, name, size) => device.photos.locate(name, size)),
  openSettings: withDevice(device => device.sharing.openSettings()),
  share: withDevice((device, content) => device.sharing.text(content)),
  watchPresence: withDevice((device, listener) => device.presence.subscribe(listener)),
  writeToSupport: withDevice(device =>
    device.sharing.mail({
      to: SUPPORT_ADDRESS,
      subject: translate('more:support.subject', { version: device.appVersion }),
      body: translate('more:support.body', { version: device.appVersion }),
    })
  ),
};
