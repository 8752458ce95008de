import fc from 'fast-check';

import { splitMatches } from './split-matches';

it.each([
  ['улица Курчатова, 41', 'курчатова 4', ['Курчатова', '4']],
  ['улица Новосёлов', 'новосел', ['Новосёл']],
  ['улица Есенина', 'ул.Есенина', ['ул', 'Есенина']],
  ['улица Есенина', 'сенина', []],
])('in "%s" the query "%s" matches %j', (label, query, expected) => {
  const matches = splitMatches(label, query).filter((part) => part.isMatch);

  expect(matches.map((part) => part.text)).toEqual(expected);
});

it('the parts always join to the label', () => {
  const property = fc.property(fc.string(), fc.string(), (label, query) => {
    const texts = splitMatches(label, query).map((part) => part.text);
    return texts.join('') === label;
  });

  fc.assert(property, { seed: 1 });
});
