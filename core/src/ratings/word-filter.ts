import {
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

const censor = new TextCensor().setStrategy(({ startIndex, endIndex }) =>
  '*'.repeat(endIndex - startIndex + 1),
);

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
  // A match covers only the root, and the ending would give the word away.
  const wholeWords = flaggedWordsIn(text).map((match) => ({
    ...match,
    endIndex: match.endIndex + text.slice(match.endIndex + 1).search(/[^a-z]|$/i),
  }));
  return censor.applyTo(text, wholeWords);
}

/** "SusanAllen" is two words, and what they spell where they meet is no one's intent. */
export function isRudeName(name: string): boolean {
  return hasFlaggedWords(
    name.replace(/([A-Za-z][a-z])(?=[A-Z][a-z]{2})/g, '$1 ').replace(/_/g, ' '),
  );
}
