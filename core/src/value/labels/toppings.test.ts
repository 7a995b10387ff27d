import type { Kind } from '../kinds';
import { plainText } from './plain-text';
import { kindsOf } from './toppings';

test.each<[string, Kind[]]>([
  ['Four-Cheese Pie', ['cheese']],
  ['Tomato Basil Margherita', ['cheese', 'veggie']],
  ['Cheese Pizza & 6 Chicken Wings', ['cheese']],
  ['Cheese Pizza plus Two Toppings', []],
  ['Cheese Steak Pie', ['meat']],
  ['Cheese-Stuffed Harbor Pizza', []],
  ['Pepperoni & Cheese Pie', ['pepperoni']],
  ['Turkey Pepperoni Pie', ['pepperoni']],
  ['Pepperoni & Ham Pie', ['pepperoni', 'meat']],
  ['Harbor Supreme', ['meat']],
  ['Veggie Supreme', ['veggie']],
  ['Onion & Olive Pie', ['veggie']],
  ['Onion & Bacon Pie', ['meat']],
  ['Plant-Based Sausage Pie', ['veggie']],
  ['GlutenFree Plain Pie', ['cheese', 'gluten_free']],
  ['Cauliflower Crust Pie', []],
  ['Spelt Pie (not gluten free)', []],
])('%s is %j', (name, kinds) => {
  expect(kindsOf(plainText(name))).toEqual(kinds);
});
