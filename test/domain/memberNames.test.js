import { getMemberNameFields, getSearchPrefix } from '../../domain/memberNames.js';

test.each([
  ['', 'Sam Okafor'],
  ['sa', 'Sam Okafor'],
  ['oka', 'Sam Okafor'],
  [' SAM  o', 'Sam Okafor'],
  ['angstr', 'Zoë Ångström'],
  ['jones', 'Ada Smith-Jones'],
  ['der berg', 'Jan van der Berg'],
  ['meeple', 'Kit (Meeple) Lee'],
  ['🎲', 'Kit 🎲🎲'],
  ['Maximiliana Featherstonehaugh', 'Maximiliana Featherstonehaugh'],
])('the search text "%s" matches "%s"', (searchText, displayName) => {
  expect(getMemberNameFields(displayName).searchPrefixes).toContain(getSearchPrefix(searchText));
});

test.each(['kafor', 'sam x'])('the search text "%s" does not match "Sam Okafor"', (searchText) => {
  const { searchPrefixes } = getMemberNameFields('Sam Okafor');

  expect(searchPrefixes).not.toContain(getSearchPrefix(searchText));
});

test('no prefix ends inside a surrogate pair', () => {
  expect(getMemberNameFields('🎲🎲').searchPrefixes).toEqual(['', '🎲', '🎲🎲']);
});
