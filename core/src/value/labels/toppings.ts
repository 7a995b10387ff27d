import { KINDS, type Kind } from '../kinds';
import { anyOf, anyWord, part } from './patterns';
import { CHICKEN_PIECES, withoutSides } from './sides';

const MEATS = anyOf(
  'meat(?:s|y|balls?|zza|lovers?)?|carnivore|sausages?|salsiccia|bacon|ham|pork|chorizo',
  'beef|(?:cheese)?steak|philly|(?:cheese|ham)?burger|brisket|bulgogi|pastrami|lamb|gyro',
  'salam[ei]|prosciutto|pancetta|sop{1,2}res{1,2}ata|capicola|speck|nduja|chicken|pollo|duck',
  'turkey(?! pepperoni)|anchov(?:y|ies)|clams?|shrimp|crab|lobster|tuna|tonno|salmon|seafood',
);
const MEAT = anyWord(MEATS);
const USUALLY_MEAT = anyWord('supreme|deluxe|hawaiian|works|extravaganzza|carbonara|diavola');
const PEPPERONI = anyWord('pep{1,2}eronis?');
const MEATLESS = anyWord('veg(?:gies?|gi|an|etarian|etables?)?|meatless|garden');
const VEGETABLE = anyWord(
  'mushrooms?|funghi|spinach|broccoli|artichokes?|eggplant|zucchini|arugula|onions?|peppers?',
  'olives?(?! oil)|jalape[nñ]os?|pineapple|primavera|tomato(?:es)?(?! sauce)',
);
const CHEESE_RECIPE = anyWord('margh?[ae]rita|formaggi');
const CHEESE = anyWord(part`\d?cheeses?|mozzarella|plain|white|bianca`);
const CHOSEN_TOPPINGS = anyWord(part`\d?(?:top(?:ping)?s?|items?)|specialty`);
const GLUTEN_FREE = anyWord('(?<!not |non-)(?:gluten[ -]?free|gf)');

const NOT_A_TOPPING = new RegExp(
  anyOf(
    part`\bcheese[ -](?:stuffed|filled|crust)`,
    part`\b(?:no|without) (?:${MEATS}|pepperoni|cheese)|\bmeat[ -]free`,
    CHICKEN_PIECES,
  ),
  'g',
);
const IMITATION_MEAT = new RegExp(
  part`\b(?:vegan|vegetarian|meatless|plant[ -]based|impossible|beyond) (?:${MEATS}|pepperoni)\b`,
  'g',
);

/** The kinds that a `plainText` names. A pizza known only by a house name has none. */
export function kindsOf(text: string): Kind[] {
  const toppings = withoutSides(text).replace(IMITATION_MEAT, 'veggie').replace(NOT_A_TOPPING, '');
  const isCalledMeatless = MEATLESS.test(toppings);
  const hasVegetables = isCalledMeatless || VEGETABLE.test(toppings);
  const mayHaveMeat = !isCalledMeatless && USUALLY_MEAT.test(toppings);
  const pepperoni = PEPPERONI.test(toppings);
  const meat = MEAT.test(toppings) || (mayHaveMeat && !hasVegetables && !CHEESE.test(toppings));
  const isMeatFree = !meat && !pepperoni && !mayHaveMeat;
  const isPlain = CHEESE_RECIPE.test(toppings) || (CHEESE.test(toppings) && !hasVegetables);

  const is: Record<Kind, boolean> = {
    cheese: isMeatFree && isPlain && !CHOSEN_TOPPINGS.test(toppings),
    pepperoni,
    meat,
    veggie: isMeatFree && hasVegetables,
    gluten_free: GLUTEN_FREE.test(toppings),
  };
  return KINDS.filter((kind) => is[kind]);
}
