/** Makes a line. Each job put in it starts once the one before has ended, well or badly. */
export function takeTurns(): <T>(job: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const done = last.then(job);
    last = Promise.allSettled([done]);
    return done;
  };
}
