/** localStorage under `prefix`, so that several phones can share one origin. */
export function createStorage(prefix) {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    multiSet: async (pairs) =>
      pairs.forEach(([key, value]) =>
        localStorage.setItem(prefix + key, value),
      ),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
