/** Caches `compute` by the identity of its argument, for as long as that argument is reachable. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const resultsByArgument = new WeakMap<Argument, Result>();
  return (argument) => {
    const result = resultsByArgument.get(argument) ?? compute(argument);
    resultsByArgument.set(argument, result);
    return result;
  };
}
