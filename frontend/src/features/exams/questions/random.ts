/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** Returns the values in ascending order of `getRank`, which is called once for each. */
export function sortByRank<Value>(
  values: readonly Value[],
  getRank: (value: Value) => number,
): Value[] {
  return values
    .map((value) => ({ value, rank: getRank(value) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ value }) => value);
}

export function shuffleValues<Value>(values: readonly Value[], random: Random): Value[] {
  return sortByRank(values, () => random());
}

/** Shuffles so that a value's chance of coming first is proportional to its weight. */
export function shuffleByWeight<Value>(
  values: readonly Value[],
  getWeight: (value: Value) => number,
  random: Random,
): Value[] {
  return sortByRank(values, (value) => -Math.log(1 - random()) / getWeight(value));
}
