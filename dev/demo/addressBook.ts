import type { DeviceContact } from '../../src/gateways';

// Numbers from the North American and British ranges reserved for fiction.
const NUMBERS_BY_NAME: Record<string, Record<string, string>> = {
  'Beatriz Souza': { mobile: '+1 (202) 555-0143' },
  Dad: { mobile: '+1 202-555-0178', home: '+1 202-555-0119' },
  'João Pedro': { mobile: '+1 415 555 0132' },
  'Lena (work)': { work: '+44 20 7946 0321' },
  Mum: { mobile: '+1 202 555 0165' },
  'Rita Oliveira': { mobile: '+1 (312) 555-0187' },
  'Sam Carter': { mobile: '+44 20 7946 0958' },
  'Zoë (no number)': {},
};

export const DEMO_ADDRESS_BOOK: DeviceContact[] = Object.entries(
  NUMBERS_BY_NAME,
).map(([name, numbersByLabel], index) => ({
  id: `contact-${index + 1}`,
  name,
  phoneNumbers: Object.entries(numbersByLabel).map(([label, number]) => ({
    label,
    number,
  })),
}));
