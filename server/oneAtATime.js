/** Makes calls to an async function wait their turn. */
export function oneAtATime(work) {
  let last = Promise.resolve();
  return (...args) => {
    const result = last.then(() => work(...args));
    last = result.catch(() => {});
    return result;
  };
}
