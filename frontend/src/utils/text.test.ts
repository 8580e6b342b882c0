import { bindUnitsToNumbers } from './text';

it.each([
  ['Accurate to 8 m', 'Accurate to 8\u00A0m'],
  ['5:12 pm · 0.4 km away', '5:12\u00A0pm · 0.4\u00A0km away'],
  ['3 missed visits', '3 missed visits'],
])('bindUnitsToNumbers binds only the units in "%s"', (text, expectedText) => {
  expect(bindUnitsToNumbers(text)).toBe(expectedText);
});
