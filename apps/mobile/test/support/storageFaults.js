/** Routes the writes of `storage` through `intercept(write)`. Returns the function that undoes it. */
function interceptWrites(storage, intercept) {
  const { setItem, multiSet } = storage;
  storage.setItem = (key, value) => intercept(() => setItem(key, value));
  storage.multiSet = (pairs) => intercept(() => multiSet(pairs));
  return () => Object.assign(storage, { setItem, multiSet });
}

/** Simulates a full disk: writes reject, and removals succeed. */
export function rejectWrites(storage) {
  return interceptWrites(storage, () => Promise.reject(new Error("Disk full")));
}

/** Simulates a kill just after the next write: later writes never settle. */
export function stallAfterNextWrite(storage) {
  let writeCount = 0;
  return interceptWrites(storage, (write) => {
    writeCount += 1;
    return writeCount === 1 ? write() : new Promise(() => {});
  });
}
