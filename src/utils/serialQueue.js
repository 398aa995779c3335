/** Runs tasks one at a time. A failure goes to its own caller and does not stop the next task. */
export function createSerialQueue() {
  let last = Promise.resolve();
  return (task) => {
    const run = () => task();
    last = last.then(run, run);
    return last;
  };
}
