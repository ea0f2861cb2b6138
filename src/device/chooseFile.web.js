/** The browser's file chooser. Gives a `File`, or `null` on cancel. */
export const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    const finish = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the page.
    document.body.append(input);
    input.click();
  });
