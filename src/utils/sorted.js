export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** The index of the first item for which `isBefore` is false. */
export function bisect(sorted, isBefore) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(sorted[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A copy without `removed` and with `added` in its place in the order. Either may be undefined. */
export function replaceSorted(sorted, removed, added, compare) {
  const copy = sorted.slice();
  const placeOf = (record) => bisect(copy, (other) => compare(other, record) < 0);
  if (removed) copy.splice(placeOf(removed), 1);
  if (added) copy.splice(placeOf(added), 0, added);
  return copy;
}
