import { togglePhrase } from './comment-phrases';

it.each([
  ['', 'Pet'],
  ['Luggage', 'Luggage, Pet'],
  ['At the gate ', 'At the gate, Pet'],
  ['Luggage, Pet, at the gate', 'Luggage, at the gate'],
  ['Petrov street side', 'Petrov street side, Pet'],
])('toggling "Pet" in "%s" gives "%s"', (comment, expected) => {
  expect(togglePhrase(comment, 'Pet')).toBe(expected);
});
