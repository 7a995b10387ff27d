import {
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  TextCensor,
} from 'obscenity';

// Words of the kitchen in which the general list finds something rude.
const FOOD_WORDS = [
  'assort',
  'cockle',
  'cocktail',
  'cumberland',
  'cumin',
  'cumquat',
  'fagioli',
  'fagottini',
  'negroni',
  'pissaladi',
  'rapeseed',
  'shiitake',
  'shitake',
  'spotted dick',
];

const english = englishDataset.build();

const matcher = new RegExpMatcher({
  ...english,
  ...englishRecommendedTransformers,
  whitelistedTerms: [...(english.whitelistedTerms ?? []), ...FOOD_WORDS],
});

const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

export function hasFlaggedWords(text: string): boolean {
  return matcher.hasMatch(text);
}

export function maskFlaggedWords(text: string): string {
  return censor.applyTo(text, matcher.getAllMatches(text));
}
