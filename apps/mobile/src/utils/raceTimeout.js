/** Settles like `promise`, or resolves to `timeoutValue` after `timeoutMs`. */
export async function raceTimeout(promise, timeoutMs, timeoutValue) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
