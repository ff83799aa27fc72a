/** Wraps a pure function so that a repeat of its last call, by identity of arguments, is free. */
export function rememberLast(compute) {
  let lastArguments = null;
  let lastResult;
  return (...given) => {
    if (!lastArguments || given.some((value, at) => value !== lastArguments[at])) {
      lastResult = compute(...given);
      lastArguments = given;
    }
    return lastResult;
  };
}
