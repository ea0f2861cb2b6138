/**
 * Runs `work(key)` for at most `limit` keys at a time, the latest request first: after a fast
 * scroll, the rows on screen are the ones that asked last. Requests for one key share one run.
 */
export const newestFirst = (limit, work) => {
  const jobs = new Map();
  const stack = [];
  let running = 0;

  const runWaiting = () => {
    while (running < limit && stack.length > 0) stack.pop().start();
  };

  const createJob = key => {
    const job = { isStarted: false };
    job.result = new Promise(resolve => {
      job.start = () => {
        if (job.isStarted) return;
        job.isStarted = true;
        running += 1;
        resolve();
      };
    })
      .then(() => work(key))
      .finally(() => {
        jobs.delete(key);
        running -= 1;
        runWaiting();
      });
    return job;
  };

  return key => {
    if (!jobs.has(key)) jobs.set(key, createJob(key));
    const job = jobs.get(key);
    stack.push(job);
    runWaiting();
    return job.result;
  };
};
