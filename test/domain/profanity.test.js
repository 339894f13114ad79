import { maskProfanity } from '../../domain/profanity.js';

test.each([
  ['a word', 'What the fuck was that?', 'What the f••• was that?'],
  ['every match', 'Shit dice, shit luck', 'S••• dice, s••• luck'],
  ['a word before punctuation', 'Oh shit!', 'Oh s•••!'],
  ['a part of a compound', 'motherfucker', 'motherf•••er'],
  ['repeated letters', 'fuuuuck', 'f••••••'],
  ['digits and symbols for letters', 'sh1t a$$hole', 's••• a••••••'],
  ['look-alike characters', 'ＦＵＣＫ', 'Ｆ•••'],
  ['a word between emoji', '🎲 bullshit 🎲', '🎲 b••••••• 🎲'],
])('masks %s', (_, text, expectedText) => {
  expect(maskProfanity(text)).toBe(expectedText);
});

test.each([
  ['names', 'Dick Cummings and Fagin from Scunthorpe, Fukuoka and Niger'],
  ['game titles', 'Cockroach Poker, Assassin’s Creed, Moby Dick, Gentlemen Bastards'],
  ['English words', 'A blue tit, cumin, shiitake, analysis, a cockpit and a rapier'],
  ['French', 'Je suis en retard, je te rappelle'],
  ['German', 'Ein dicker Schinken am Kanal'],
  ['Swedish', 'Sex spelare, slut klockan sex'],
  ['Spanish', 'Juego con el negro, Kike'],
  ['Finnish', 'Pelataanko tässä aulassa? Kunta järjestää tittelin'],
  ['an empty text', ''],
])('leaves %s unchanged', (_, text) => {
  expect(maskProfanity(text)).toBe(text);
});
