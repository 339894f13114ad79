import times from 'lodash/times.js';
import { rankSearchResults } from '../../functions/games/rankSearchResults.js';

function rankTitles(titles, query) {
  const results = titles.map((title, index) => ({ bggId: index + 1, title, yearPublished: null }));
  return rankSearchResults(results, query).map(({ title }) => title);
}

test('ranks exact, then prefix, then other matches', () => {
  expect(rankTitles(['A Catan Tale', 'Catan: Seafarers', 'Catan'], 'catan')).toEqual([
    'Catan',
    'Catan: Seafarers',
    'A Catan Tale',
  ]);
});

test('ignores accents and punctuation', () => {
  expect(rankTitles(['Orleans Duel 2', 'Orléans: Duel'], 'orleans duel')[0]).toBe('Orléans: Duel');
});

test('puts the newest of games with one name first', () => {
  const results = [1991, null, 2012].map((yearPublished, index) => ({
    bggId: index + 1,
    title: 'Coup',
    yearPublished,
  }));

  expect(rankSearchResults(results, 'coup').map(({ bggId }) => bggId)).toEqual([3, 1, 2]);
});

test('ranks before it truncates', () => {
  const titles = rankTitles([...times(200, (index) => `A Zoo ${index}`), 'Zoo'], 'zoo');

  expect(titles).toHaveLength(25);
  expect(titles[0]).toBe('Zoo');
});
