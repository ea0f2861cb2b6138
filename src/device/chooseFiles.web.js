/** The browser's file chooser. Gives the chosen `File`s, and none on cancel. */
export const chooseFiles = (accept, { isMultiple = false, signal } = {}) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: isMultiple,
      hidden: true,
    });
    const finish = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    signal?.addEventListener('abort', finish);
    // Safari sends no events to an input outside the page.
    document.body.append(input);
    input.click();
  });
