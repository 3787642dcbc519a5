import type { TextStyle } from 'react-native';

const COMBINING_TILDE = '\u0303';

/** Inter draws the tilde of ɔ̃ and œ̃ beside the letter, so nasal vowels use the system's font. */
export function getSymbolStyle(symbol: string): TextStyle | undefined {
  return symbol.includes(COMBINING_TILDE) ? { fontFamily: 'System' } : undefined;
}
