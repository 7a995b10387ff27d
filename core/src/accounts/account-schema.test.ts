import { isRudeName } from '../ratings/word-filter';
import { newPasswordSchema, nicknameSchema } from './account-schema';

const problemWith = (nickname: string) =>
  nicknameSchema.safeParse(nickname).error?.issues[0].message;

const FIRST_NAMES = `Analia Annalise Anusha Anushka Badminton Bich Cassie Dan Harshit Hassan Juan
  Kshitij Nigel Padmini Phuc Ryan Shital Susan Titus Vegan`.split(/\s+/);

const LAST_NAMES = `Allen Alvarez Assad Bass Cummings Dickerson Dickinson Fagan Fukuda Hancock
  Montenegro Negron Sexton Usher Yamashita 455 717 1987`.split(/\s+/);

test('ordinary names make nicknames, however they are joined', () => {
  const nicknames = FIRST_NAMES.flatMap((first) =>
    LAST_NAMES.flatMap((last) => ['', ' ', '_', '.'].map((joint) => first + joint + last)),
  );
  expect(nicknames.filter(problemWith)).toEqual([]);
  expect(nicknames.filter(isRudeName)).toEqual([]);
});

test.each(['sh1t pizza', 'sHiT', 'BigAssPizza', 'big_ass_pizza'])('%j is a rude name', (name) => {
  expect(isRudeName(name)).toBe(true);
});

test('a nickname is tidied, and takes the apostrophe that a phone types', () => {
  expect(nicknameSchema.parse('  Tony’s   Fan ')).toBe("Tony's Fan");
});

test.each([
  ['Al ', 'Use 3 to 20 characters.'],
  ['a'.repeat(21), 'Use at most 20 characters.'],
  ['M\u0430ria', 'Use letters A to Z, digits, spaces and . _ -'],
  ['TheCurator', 'This could be mistaken for staff.'],
  ['webadmin', 'This could be mistaken for staff.'],
])('the nickname %j gets %j', (nickname, problem) => {
  expect(problemWith(nickname)).toBe(problem);
});

test.each([
  ['seven c', false],
  ['🍕🍅🧀🌿', false],
  [' eight  ', true],
  ['x'.repeat(128), true],
  ['x'.repeat(129), false],
])('whether %j is long enough and short enough for a password: %p', (password, isAccepted) => {
  expect(newPasswordSchema.safeParse(password).data).toBe(isAccepted ? password : undefined);
});
