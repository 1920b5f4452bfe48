/**
 * A biometric sensor that is enrolled and matches until set otherwise.
 * `onChange` receives each new value of `isEnabled`.
 */
export const createFakeBiometrics = ({ isEnabled = false, onChange } = {}) => {
  let hasToken = isEnabled;
  let isSupported = true;
  let isMatch = true;
  let promptDelayMs = 0;
  let promptCount = 0;

  return {
    isSupported: async () => isSupported,

    async enable() {
      if (!isSupported) {
        throw new Error('Cannot write the token: no biometric is enrolled');
      }
      hasToken = true;
      onChange?.(hasToken);
    },

    async disable() {
      hasToken = false;
      onChange?.(hasToken);
    },

    async authenticate() {
      if (!isSupported || !hasToken || promptDelayMs > 0) {
        return false;
      }
      promptCount += 1;
      return isMatch;
    },

    getPromptDelayMs: () => promptDelayMs,

    getPromptCount: () => promptCount,

    setSupported(nextIsSupported) {
      isSupported = nextIsSupported;
    },

    setResult(nextIsMatch) {
      isMatch = nextIsMatch;
    },

    setPromptDelayMs(nextPromptDelayMs) {
      promptDelayMs = nextPromptDelayMs;
    },
  };
};
