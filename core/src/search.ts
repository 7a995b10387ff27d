/** Text as search compares it: without case, accents, apostrophes or other punctuation. */
export function searchable(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`´ʼ]/g, '')
    .replace(/[^a-z\d&\u00df-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
}

/** The words that a text must contain, in any order. Menus write "and" and "&" interchangeably. */
export function searchWords(query: string): string[] {
  const words = searchable(query).split(' ');
  return words.filter((word) => word && (words.length === 1 || (word !== 'and' && word !== '&')));
}

export function matchesSearch(text: string, query: string): boolean {
  if (!query) return true;
  const plain = searchable(text);
  return searchWords(query).every((word) => plain.includes(word));
}
