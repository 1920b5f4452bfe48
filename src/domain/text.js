const LINE_BREAKS_AND_CONTROLS = /[\0\t\n\v\f\r\u2028\u2029]+/g;
const ONLY_INVISIBLE_CHARACTERS = /^[\s\u200B-\u200F\u2060]*$/;

/** Returns `text` as one trimmed line, or '' if it has nothing visible. */
export const normalizeText = text => {
  const line = text.replace(LINE_BREAKS_AND_CONTROLS, ' ').trim();
  return ONLY_INVISIBLE_CHARACTERS.test(line) ? '' : line;
};

export const countCodePoints = text => Array.from(text).length;
