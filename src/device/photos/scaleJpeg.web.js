let worker;

/** Gives an upright JPEG `Blob` within the limits. A worker draws it, so that lists keep scrolling. */
export const scaleJpeg = (picture, limits) =>
  new Promise((resolve, reject) => {
    worker ??= new Worker(new URL('./scaleWorker.web.js', import.meta.url), { type: 'module' });
    const { port1, port2 } = new MessageChannel();
    const onWorkerError = () => {
      worker = undefined;
      reject(new Error('The picture worker did not start.'));
    };
    const listening = new AbortController();
    worker.addEventListener('error', onWorkerError, { signal: listening.signal });
    port1.onmessage = ({ data: { jpeg, error } }) => {
      listening.abort();
      port1.close();
      if (jpeg) resolve(jpeg);
      else reject(new Error(error));
    };
    worker.postMessage({ picture, limits }, [port2]);
  });
