// JSON values that survive a reload. The prefix separates them from those of
// other projects served on the same origin.
const KEY_PREFIX = 'tendling.';

/** Returns undefined if `key` has no value. */
export const readValue = key =>
  JSON.parse(localStorage.getItem(KEY_PREFIX + key)) ?? undefined;

export const writeValue = (key, value) => {
  localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
};

export const clearStorage = () => {
  Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
};
