import { maskFlaggedWords } from '@pizza/core/ratings/word-filter';

/** A module of its own, so that the word list is not in the first screen's download. */
export default function MaskedWords({ text }: { text: string }): string {
  return maskFlaggedWords(text);
}
