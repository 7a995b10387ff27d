import { hasFlaggedWords, maskFlaggedWords } from './word-filter';

const listOf = (text: string) => text.trim().replace(/\s+/g, ' ').split(', ');

const FOODS = listOf(`
  aioli, ajo negro, al dente, alfredo, all'assassina, amatriciana, anchovies, andouille, anise,
  anisette, antipasto, arancini, arrabbiata, artichoke, arugula, asiago, asparagus, assaggio,
  assam, assorted, assortment, bacon, balsamic, banana peppers, bangers, basil, béchamel, bianca,
  biscotti, bocconcini, bollito, bolognese, Boston butt, breadsticks, bresaola, brisket, broccoli
  rabe, broccoli rape, bruschetta, bucatini, buffalo, burrata, butter, butternut, cacciatore,
  cacio e pepe, calabrese, calamari, calzone, cannoli, capers, capicola, caprese, capricciosa,
  carbonara, cassata, cassava, casserole, cauliflower, cheddar, chicken breast, Chinkiang vinegar,
  chipotle, chorizo, ciabatta, cilantro, clams, cock-a-leekie, cockles, cocktail, cocoa, coppa,
  coq au vin, cornicione, crappie, cremini, crostini, cucumber, cuke, Cumberland sausage, cumin,
  cumquat, custard, deep dish, diavola, diced, ditalini, eggplant, escarole, Fage, fagiano,
  fagioli, fagiolini, fagottini, falafel, farfalle, fennel, feta, fettuccine, figs, finocchiona,
  fior di latte, focaccia, fontina, friarielli, frijoles negros, fudge, fugazza, fugazzeta,
  funghi, fusilli, garlic knots, gelato, giardiniera, gnocchi, gorgonzola, gouda, grana padano,
  grape, grapeseed, grappa, guanciale, gyro, habanero, halloumi, hand tossed, hoagie, horchata,
  horseradish, hot honey, hummus, jalapeño, jerk chicken, kalamata, kielbasa, kimchi, kumquat,
  lasagna, linguine, manicotti, margherita, marinara, mascarpone, meatballs, molasses, mole negro,
  mortadella, mozzarella, mussels, mustard, nduja, Neapolitan, Negra Modelo, Negroamaro, negroni,
  nigella, nigiri, oregano, orecchiette, organic, orgeat, orzo, pancetta, paneer, panzerotti,
  parmigiano, passata, passion fruit, pecorino, penne, pepperoncini, pepperoni, pesto, pine nuts,
  pineapple, pinsa, pisco, pissaladière, pistachio, polenta, pollock, pomodoro, porchetta,
  porcini, pork butt, portobello, prickly pear, prosciutto, provolone, puttanesca, quattro
  formaggi, radicchio, ragù, rapeseed, rapini, ravioli, retarded dough, ricotta, rigatoni,
  risotto, romano, rosemary, salami, salsiccia, sassafras, sausage, scallion, scamorza, scampi,
  scrapple, sea bass, semolina, sfincione, shallot, shawarma, shiitake, shiraz, shish kebab,
  shishito, shiso, shitake, Sicilian, slaw, soppressata, sourdough, speck, spicy, spinach, spotted
  dick, spumoni, sriracha, stracciatella, stromboli, succotash, sumac, tagine, taleggio, tandoori,
  tapenade, tiramisu, titbits, tofu, tortellini, truffle, turducken, tzatziki, vodka sauce, wings,
  wonton, za'atar, zeppole, ziti, zucchini
`);

const PHRASES = listOf(`
  a bit chewy, a bit cheesy, an all-meat pie, as soon as, it's hit or miss, could not finish it,
  who're they kidding, the pen is chained, first class, a hassle to park, drove from Manassas,
  near Annandale, next to Dick's, better than Dickey's, on Saturday, a sturdy box, thick crust,
  scattered basil, scraped it off, a swanky room, the assistant manager, reheat for 45s, paid $455
`);

test('food words and everyday phrases are left alone, in any case', () => {
  const texts = [...FOODS, ...PHRASES].flatMap((text) => [text, text.toUpperCase()]);

  expect(FOODS.length).toBeGreaterThan(200);
  expect(texts.filter(hasFlaggedWords)).toEqual([]);
  expect(maskFlaggedWords(texts.join(' '))).toBe(texts.join(' '));
});

test('no number is read as a word', () => {
  const numbers = Array.from({ length: 10_000 }, (_, number) => `$${number}`);
  expect(numbers.filter(hasFlaggedWords)).toEqual([]);
});

test.each([
  ['This shit is cold', 'This **** is cold'],
  ['SH1T service', '**** service'],
  ['🍕 Shiitake, my ass! 🍕', '🍕 Shiitake, my ***! 🍕'],
  ['What an a55', 'What an ***'],
  ['Fuck this\nfucking cumin', '**** this\n******* cumin'],
])('%j is masked as %j', (text, masked) => {
  expect(hasFlaggedWords(text)).toBe(true);
  expect(maskFlaggedWords(text)).toBe(masked);
});
