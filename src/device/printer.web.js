let frame;

const load = html =>
  new Promise(resolve => {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
    // No scripts. Being of our origin lets us call `print`, whose dialog counts as a modal.
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.setAttribute('aria-hidden', 'true');
    // Firefox prints a blank page from a frame that is not displayed.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.addEventListener('load', ({ target }) => resolve(target), { once: true });
    document.body.append(frame);
  });

export const printer = {
  outputs: ['print', 'download'],

  /** Opens the browser's print dialog, which can also save a PDF and does not say how it ended. */
  print: async ({ html }, { mayHandOver }) => {
    const loaded = await load(html);
    if (!(await mayHandOver())) {
      loaded.remove();
      return false;
    }
    // Some browsers return from `print` at once, so the frame stays until the dialog has closed.
    loaded.contentWindow.addEventListener('afterprint', () => setTimeout(() => loaded.remove()));
    loaded.contentWindow.print();
    return true;
  },
};
