/** The length that the server enforces: code points of the trimmed NFC text. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** The form in which the server stores a single-line text. */
export function normalizeLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** A key under which texts that differ in case, accents or spacing are equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Stops right-to-left user text from reordering the sentence around it. The
 * leading left-to-right mark sets the direction of a paragraph that starts with
 * `text`: direction detection takes the first strong character, isolated or not.
 */
export function isolateDirection(text: string): string {
  return /[\u0590-\u08ff]/.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** "Ana, 27" */
export function formatNameAndAge(name: string, age: number): string {
  return `${isolateDirection(name)}, ${age}`;
}

/** "1 person", "2 people" */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** "Ana", "Ana and Lia", "Ana, Lia and Rui" */
export function joinNames(names: string[]): string {
  const isolatedNames = names.map(isolateDirection);
  if (isolatedNames.length < 2) {
    return isolatedNames.join('');
  }
  return `${isolatedNames.slice(0, -1).join(', ')} and ${isolatedNames.at(-1)}`;
}
