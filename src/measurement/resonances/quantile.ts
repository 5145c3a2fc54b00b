/**
 * The value at `fraction` of the sorted first `valueCount` elements, which it reorders.
 * Hoare's selection takes linear time on average.
 */
export function selectQuantile(values: Float64Array, valueCount: number, fraction: number): number {
  const rank = Math.floor(fraction * valueCount);
  let firstIndex = 0;
  let lastIndex = valueCount - 1;
  while (firstIndex < lastIndex) {
    const pivot = values[rank];
    let leftIndex = firstIndex;
    let rightIndex = lastIndex;
    while (leftIndex <= rightIndex) {
      while (values[leftIndex] < pivot) leftIndex++;
      while (values[rightIndex] > pivot) rightIndex--;
      if (leftIndex > rightIndex) break;
      const leftValue = values[leftIndex];
      values[leftIndex++] = values[rightIndex];
      values[rightIndex--] = leftValue;
    }
    if (rightIndex < rank) firstIndex = leftIndex;
    if (leftIndex > rank) lastIndex = rightIndex;
  }
  return values[rank];
}
