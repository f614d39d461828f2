/** AsyncStorage in a map. `beforeWrite` may throw, as a full or failing phone does. */
export function memoryStorage(items = new Map<string, string>(), beforeWrite = () => {}) {
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      beforeWrite();
      items.set(key, value);
    },
    async removeItem(key) {
      beforeWrite();
      items.delete(key);
    },
  };
}
