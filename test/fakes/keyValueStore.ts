/** `beforeWrite` runs before each mutation and may throw to simulate a failed write. */
export function createInMemoryKeyValueStore({ entries = new Map(), beforeWrite = () => {} } = {}) {
  return {
    entries,
    getString: (key) => entries.get(key),
    set(key, value) {
      beforeWrite(key);
      entries.set(key, value);
    },
    remove(key) {
      beforeWrite(key);
      entries.delete(key);
    },
    clearAll() {
      beforeWrite(null);
      entries.clear();
    },
  };
}
