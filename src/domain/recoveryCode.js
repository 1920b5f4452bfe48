// 32 symbols, so each is equally likely for a random byte. The look-alikes
// I, O, 0 and 1 are left out.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const SEPARATORS = /[\s\u2010-\u2015-]/g;

export const RECOVERY_CODE_LENGTH = 12;

/** Encodes RECOVERY_CODE_LENGTH random bytes as 'XXXX-XXXX-XXXX'. */
export const formatRecoveryCode = randomBytes =>
  Array.from(randomBytes, byte => ALPHABET[byte % ALPHABET.length])
    .join('')
    .match(/.{4}/g)
    .join('-');

export const normalizeRecoveryCode = code =>
  code.replace(SEPARATORS, '').toUpperCase();
