/** The cropper is a modal dialog, which the browser draws above the lock. */
export const dismissSheets = () =>
  document.querySelectorAll('dialog[open]').forEach(dialog => dialog.close());
