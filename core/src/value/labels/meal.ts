import { anyOf, anyWord, part, PIZZA } from './patterns';
import { CHICKEN_PIECES, clausesOf, namesPizza, SIDE } from './sides';

const SWEET = anyWord(
  "desserts?|cookies?|brownies?|chocolate|nutella|s'?mores?|cinnamon|oreo|cannolis?|tiramisu",
  '(?:cheese)?cakes?|ice cream|(?:apple|cherry|pecan|pumpkin|lime) pie',
);
const SNACK = anyOf(
  'rolls?|snacks?|bites?|bagels?|logs?|poppers?|pockets?|puffs?|rings?|pinwheels?|crackers|skins',
);
const SUPPLY = anyOf('kits?|mix|seasoning|flour|cutter');
const INGREDIENT = anyOf('crusts?|doughs?|sauces?|shells?|bases?');
const OTHER_FOOD = anyOf(SIDE, SNACK, SUPPLY);

// The last noun says what a thing is: "pizza bagel" is a bagel, and "salad pizza" is a pizza.
const PIZZA_FLAVORED = new RegExp(
  anyOf(
    part`\bpizza (?:(?:egg|dipping|making|dough|cheese|stuffed) )?${OTHER_FOOD}\b`,
    part`\bpizza (?:dipping )?${INGREDIENT}\b`,
    part`\b(?:lunchables?|bagel bites|hot pockets?|kits?)\b`,
  ),
);
const OTHER_FOOD_WORD = anyWord(OTHER_FOOD, CHICKEN_PIECES);
const INGREDIENT_ALONE = anyWord(
  part`(?:doughs?|sauces?|crusts|shells)(?=$| \(| \d| balls?)|crust only|(?:pie|made|baked) crust$`,
);
const PIZZA_IMPLIED = anyWord(
  part`\d[ -]?toppings?|(?:small|medium|large) (?:cheese|pepperoni)(?= ?$)`,
);
const INGREDIENT_AFTER_PIZZA = anyWord(part`${PIZZA} crusts?$`);
const ACCOMPANIMENT = /^ ?(?:with |w\/|\+|plus |(?:&|and) (?:an? |\d))/;

/** Whether a `plainText` name offers a pizza to dine on. House names ("The Works") do. */
export function isMeal(name: string): boolean {
  const clauses = clausesOf(name.replace(/\bmix (?:&|and|n) match\b/, 'deal'));
  const pizzas = clauses.filter((clause) => namesPizza(clause) || PIZZA_IMPLIED.test(clause));
  if (SWEET.test(clauses[0])) return false;
  if (pizzas.length > 0) return pizzas.some(isSavoryPizza);
  return !clauses.some((clause) => !ACCOMPANIMENT.test(clause) && isOtherFood(clause));
}

function isSavoryPizza(clause: string): boolean {
  return !(
    SWEET.test(clause) ||
    PIZZA_FLAVORED.test(clause) ||
    INGREDIENT_AFTER_PIZZA.test(clause)
  );
}

function isOtherFood(clause: string): boolean {
  return SWEET.test(clause) || OTHER_FOOD_WORD.test(clause) || INGREDIENT_ALONE.test(clause);
}
