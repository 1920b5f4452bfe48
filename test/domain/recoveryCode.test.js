import {
  formatRecoveryCode,
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '../../src/domain/recoveryCode';

const listSymbolsOfAllBytes = () =>
  Array.from({ length: 256 }, (_, byte) =>
    formatRecoveryCode(new Uint8Array(RECOVERY_CODE_LENGTH).fill(byte)).at(0),
  );

describe('formatRecoveryCode', () => {
  test('writes one symbol per byte, in groups of four', () => {
    const bytes = Uint8Array.of(0, 1, 2, 3, 4, 5, 6, 7, 252, 253, 254, 255);

    expect(formatRecoveryCode(bytes)).toBe('ABCD-EFGH-6789');
  });

  test('never uses I, O, 0 or 1', () => {
    expect(listSymbolsOfAllBytes().join('')).not.toMatch(/[IO01]/);
  });

  test('maps the same number of byte values to each of 32 symbols', () => {
    const symbols = listSymbolsOfAllBytes();

    const byteCounts = [...new Set(symbols)].map(
      symbol => symbols.filter(other => other === symbol).length,
    );

    expect(byteCounts).toEqual(Array(32).fill(8));
  });
});

test.each([
  ['hyphens', 'ABCD-EFGH-6789'],
  ['no separators', 'ABCDEFGH6789'],
  ['mixed case', 'abcd-EfGh-6789'],
  ['spaces', ' ABCD EFGH  6789\n'],
  ['the dashes of smart punctuation', 'ABCD–EFGH—6789'],
])('normalizeRecoveryCode accepts %s', (_description, code) => {
  expect(normalizeRecoveryCode(code)).toBe('ABCDEFGH6789');
});
