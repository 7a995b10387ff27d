import { isMeal } from './meal';
import { plainText } from './plain-text';

test.each([
  'Garlic Crust Cheese Pizza',
  'Crispy Crust Harbor Special',
  'Meatball Pie',
  'Caesar Salad Pizza',
  'French Bread Supreme',
  'White Sauce Pizza',
  'Harbor Pizza with Dipping Sauce',
  'Medium Pizza & 6 Wings',
  '6 Wings and a Medium Pizza',
  'Medium Pizza + Brownie',
  'Large Supreme & a Soda',
])('%s is a meal', (name) => {
  expect(isMeal(plainText(name))).toBe(true);
});

test.each([
  'Oatmeal Pizza Cookie',
  'Chocolate & Banana Pizza',
  'Whole Wheat Pizza Crust',
  'Fresh Dough Ball',
  'Basil Pizza Sauce',
  'Family Pizza Night Kit',
  'Ham & Cheese Pizza Rolls',
  'Loaded Pizza Skins',
  'Ham & Cheese Sub',
  '6 Hot Wings',
  '12-Piece Chicken',
  'Garlic Bread',
  'Garden Salad',
])('%s is not a meal', (name) => {
  expect(isMeal(plainText(name))).toBe(false);
});

test('a mix-and-match offer is not a baking mix', () => {
  expect(['mix & match', 'pizza crust mix'].map(isMeal)).toEqual([true, false]);
});
