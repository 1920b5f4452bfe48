/** Caches a pure function of primitive arguments for the life of the process. */
export const memoize = compute => {
  const results = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!results.has(key)) {
      results.set(key, compute(...args));
    }
    return results.get(key);
  };
};
