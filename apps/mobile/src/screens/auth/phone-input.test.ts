import fc from 'fast-check';

import { i18n } from '../../i18n';
import { formatPhoneInput } from './phone-input';
import { createPhoneSchema } from './schemas';

const schema = createPhoneSchema(i18n.t);

function typeByCharacter(text: string) {
  return [...text].reduce((value, character) => formatPhoneInput(value + character), '');
}

describe.each([
  ['pasted', formatPhoneInput],
  ['typed', typeByCharacter],
])('a %s number', (_mode, enterText) => {
  test.each(['8 (900) 000-00-01', '+79000000001', '79000000001', '9000000001'])(
    '%s is +79000000001',
    (text) => {
      expect(schema.parse({ phone: enterText(text) })).toEqual({ phone: '+79000000001' });
    },
  );

  test('9770000001 keeps both sevens', () => {
    expect(enterText('9770000001')).toBe('977 000-00-01');
  });

  test.each([
    ['+7 800 000-00-01', 'Enter a Russian mobile number. It starts with 9.'],
    ['+998 90 123 45 67', 'Enter the 10 digits that follow +7'],
    ['900 000', 'Enter the 10 digits that follow +7'],
  ])('%s is refused', (text, expectedMessage) => {
    expect(schema.safeParse({ phone: enterText(text) }).error?.issues[0]?.message).toBe(
      expectedMessage,
    );
  });

  test('every mobile number is the same with any prefix', () => {
    const prefixes = fc.constantFrom('', '7', '8', '+7', '+7 ', '8 (');
    fc.assert(
      fc.property(prefixes, fc.stringMatching(/^9\d{9}$/), (prefix, digits) => {
        expect(schema.parse({ phone: enterText(prefix + digits) }).phone).toBe(`+7${digits}`);
      }),
      { seed: 1 },
    );
  });
});

test('deleting the last digit of a group removes its separator', () => {
  expect(formatPhoneInput('900 000-')).toBe('900 000');
});
