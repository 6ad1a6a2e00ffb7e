/** Caches `compute` by its argument. The cache is emptied when it holds `maxEntryCount` results. */
export function memoize<Result>(
  compute: (key: string) => Result,
  maxEntryCount = 64,
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return (key) => {
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= maxEntryCount) cache.clear();
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}
