import { extractDigits } from '../../../lib/digits';

export const MINIMUM_AGE = 18;
const MAXIMUM_AGE = 120;

export type DatePart = 'day' | 'month' | 'year';

/** The digits as typed. */
export type DateParts = Record<DatePart, string>;

export const DATE_PART_LENGTHS = { day: 2, month: 2, year: 4 };

export type BirthDateResult =
  | { isValid: true; date: Date; isoDate: string; age: number }
  | { isValid: false; message: string };

/** The order in which `locale` writes a date. */
export function getDatePartOrder(locale: string): DatePart[] {
  const sample: DateParts = { day: '22', month: '11', year: '1999' };
  const format = new Intl.DateTimeFormat(locale, { calendar: 'gregory' });
  const digits = extractDigits(format.format(createDate(sample)));
  const parts: DatePart[] = ['day', 'month', 'year'];
  return parts.sort(
    (a, b) => digits.indexOf(sample[a]) - digits.indexOf(sample[b]),
  );
}

export function splitIsoDate(isoDate: string | null): DateParts {
  const [year = '', month = '', day = ''] = isoDate?.split('-') ?? [];
  return { day, month, year };
}

/** Whether no further digit could follow, as after the month "3". */
export function isPartComplete(part: DatePart, digits: string): boolean {
  const maximum = { day: 31, month: 12, year: 9999 }[part];
  return (
    digits.length === DATE_PART_LENGTHS[part] || Number(digits) * 10 > maximum
  );
}

export function parseBirthDate(parts: DateParts, today: Date): BirthDateResult {
  const { day, month, year } = parts;
  if (day + month + year === '') {
    return createFailure('Enter your date of birth.');
  }
  if (Number(day) < 1 || Number(day) > 31) {
    return createFailure('Enter a day from 1 to 31.');
  }
  if (Number(month) < 1 || Number(month) > 12) {
    return createFailure('Enter a month from 1 to 12.');
  }
  if (Number(year) < 1000) {
    return createFailure('Enter all 4 digits of the year.');
  }
  const date = createDate(parts);
  if (date.getDate() !== Number(day)) {
    return createFailure(`That month doesn’t have ${day} days.`);
  }
  const age = calculateAge(date, today);
  if (age < 0) {
    return createFailure('That date is in the future.');
  }
  if (age > MAXIMUM_AGE) {
    return createFailure('That’s too long ago. Check the year.');
  }
  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return { isValid: true, date, isoDate, age };
}

/** Local noon, which no daylight saving change moves to another day. */
function createDate({ day, month, year }: DateParts): Date {
  return new Date(Number(year), Number(month) - 1, Number(day), 12);
}

/** Completed years. In a common year, 29 February counts as 1 March. */
function calculateAge(birthDate: Date, today: Date): number {
  const offsetFromBirthday =
    today.getMonth() - birthDate.getMonth() ||
    today.getDate() - birthDate.getDate();
  const yearCount = today.getFullYear() - birthDate.getFullYear();
  return offsetFromBirthday < 0 ? yearCount - 1 : yearCount;
}

function createFailure(message: string): BirthDateResult {
  return { isValid: false, message };
}
