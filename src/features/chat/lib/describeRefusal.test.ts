import { createDateFormatters } from '../../../lib/time';
import { describeRefusal } from './describeRefusal';

const formatters = createDateFormatters('en-GB', true);
const NOW = new Date('2027-01-10T12:00').getTime();

test.each([
  ['2027-01-10T18:04:10', 'You can start another at 18:05.'],
  ['2027-01-11T11:30:00', 'You can start another tomorrow at 11:30.'],
  ['2027-01-10T11:59:00', 'You can start new chats again.'],
])('a request limit that ends at %s says "%s"', (localTime, expected) => {
  const retryAt = new Date(localTime).getTime();
  const refusal = { code: 'request_limit_reached', retryAt } as const;

  expect(describeRefusal(refusal, NOW, formatters)).toContain(expected);
});

test('a refused body names the cause', () => {
  const refusal = {
    code: 'validation_error',
    bodyErrorCode: 'invalid_characters',
  } as const;

  expect(describeRefusal(refusal, NOW, formatters)).toBe(
    'This has characters that can’t be used here.',
  );
});
