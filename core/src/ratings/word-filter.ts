import {
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  TextCensor,
  type MatchPayload,
} from 'obscenity';
import { INNOCENT_WORDS } from './innocent-words';

const english = englishDataset.build();

const matcher = new RegExpMatcher({
  ...english,
  ...englishRecommendedTransformers,
  whitelistedTerms: [...(english.whitelistedTerms ?? []), ...INNOCENT_WORDS],
});

const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

// The matcher reads digits as the letters that they look like, and so finds words in "$455".
const NUMBER = /^\W?\d\d/;

function flaggedWordsIn(text: string): MatchPayload[] {
  return matcher
    .getAllMatches(text)
    .filter(({ startIndex, endIndex }) => !NUMBER.test(text.slice(startIndex, endIndex + 1)));
}

export function hasFlaggedWords(text: string): boolean {
  return flaggedWordsIn(text).length > 0;
}

export function maskFlaggedWords(text: string): string {
  return censor.applyTo(text, flaggedWordsIn(text));
}

/** "SusanAllen" is two words, and what they spell where they meet is no one's intent. */
export function isRudeName(name: string): boolean {
  return hasFlaggedWords(
    name.replace(/([A-Za-z][a-z])(?=[A-Z][a-z]{2})/g, '$1 ').replace(/_/g, ' '),
  );
}
