interface ExpiringCache<Key, Value> {
  /** Returns the value for `key`, creating it on first use. */
  get(key: Key): Value;
  /** Disposes every value that was not used in the last `maxIdleSweepCount` sweeps. */
  sweep(): void;
  clear(): void;
}

interface CacheOptions<Key, Value> {
  maxIdleSweepCount: number;
  createValue(key: Key): Value;
  disposeValue(value: Value): void;
}

export function createExpiringCache<Key, Value>(
  options: CacheOptions<Key, Value>,
): ExpiringCache<Key, Value> {
  const entries = new Map<Key, { value: Value; idleSweepCount: number }>();
  return {
    get(key) {
      let entry = entries.get(key);
      if (!entry) {
        entry = { value: options.createValue(key), idleSweepCount: 0 };
        entries.set(key, entry);
      }
      entry.idleSweepCount = 0;
      return entry.value;
    },
    sweep() {
      entries.forEach((entry, key) => {
        if (++entry.idleSweepCount <= options.maxIdleSweepCount) return;
        options.disposeValue(entry.value);
        entries.delete(key);
      });
    },
    clear() {
      entries.forEach((entry) => options.disposeValue(entry.value));
      entries.clear();
    },
  };
}
