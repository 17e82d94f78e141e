import fc from 'fast-check';

import { normalizeForSearch } from './normalize';
import { containsTerm, parseQuery } from './query';
import { createSearcher } from './searcher';

const SEED = 20270110;

function isMatch(text, query) {
  return parseQuery(query).every(term => containsTerm(normalizeForSearch(text), term));
}

test.each([
  ['a ZWJ', 'दिल्\u200Dली', 'दिल्ली'],
  ['a ZWNJ', 'दिल्\u200Cली', 'दिल्ली'],
  ['a combining nukta for a precomposed one', '\u095Bरूर', 'ज\u093Cरूर'],
  ['an omitted nukta', '\u095Bरूर', 'जरूर'],
  ['an added nukta', 'जरूर', '\u095Bरूर'],
  ['an anusvara for a chandrabindu', 'पाँच', 'पांच'],
  ['an anusvara for a half न', 'हिन्दी', 'हिंदी'],
  ['a half न for an anusvara', 'हिंदी', 'हिन्दी'],
  ['an anusvara for a half म', 'कम्पनी', 'कंपनी'],
  ['a half म for an anusvara', 'कंपनी', 'कम्पनी'],
  ['a half न for a half ण', 'झण्डा', 'झन्डा'],
  ['a prefix that ends in the nasal', 'हिन्दी', 'हिन'],
  ['a prefix that ends in the virama', 'हिन्दी', 'हिन्'],
  ['a prefix that ends in an anusvara', 'हिन्दी', 'हिं'],
  ['Latin accents and case', 'Résumé', 'resume'],
  ['decomposed accents', 'Re\u0301sume\u0301', 'résumé'],
  ['typographic apostrophes', 'don’t', "don't"],
  ['typographic quotes in the query', 'say "hi"', '“hi”'],
  ['terms in another order', 'Summarize this in 3 bullets', ' bullets\tSUMM '],
])('search matches across %s', (_, text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

test.each([
  ['vowel signs differ', 'दिल', 'दाल'],
  ['a full nasal is not an anusvara', 'कांच', 'काम'],
  ['one of the terms is missing', 'Summarize this', 'summarize bullets'],
])('search does not match when %s', (_, text, query) => {
  expect(isMatch(text, query)).toBe(false);
});

test.each(['%', '(a+b)', '_', '.*', '[', '\\', 'ं|'])('the query %s is literal', query => {
  expect(isMatch(`100${query} a`, query)).toBe(true);
  expect(isMatch('100 aab हिंदी', query)).toBe(false);
});

const character = fc.constantFrom(..."aeEéİΣς’'.( नमणदपयसि्ंँ\u093C\u095B\u200D\u0301😀");
const text = fc.string({ unit: character, maxLength: 14 });

test('search never finds less than the case-insensitive substring rule', () => {
  const anyText = fc.oneof(text, fc.string({ unit: 'grapheme' }));
  const property = fc.property(anyText, fc.nat(14), fc.nat(14), (sample, start, length) => {
    const query = [...sample].slice(start, start + length).join('');
    expect(isMatch(sample, query)).toBe(true);
    expect(isMatch(sample, query.toLowerCase())).toBe(true);
  });
  fc.assert(property, { seed: SEED, numRuns: 4000 });
});

test('narrowed results equal a full scan, through any typing and backspacing', () => {
  const denseCharacter = fc.constantFrom(...'नमदय्ं\u200D a');
  const texts = fc.array(fc.string({ unit: denseCharacter, minLength: 6 }), { minLength: 30 });
  const keystrokes = fc.array(fc.option(denseCharacter, { freq: 3 }), { minLength: 12 });

  const property = fc.property(texts, keystrokes, (samples, keys) => {
    const items = samples.map(sample => ({ sample, searchText: normalizeForSearch(sample) }));
    const search = createSearcher(items);
    let query = '';
    for (const key of keys) {
      query = key === null ? query.slice(0, -1) : query + key;
      expect(search(parseQuery(query))).toEqual(items.filter(item => isMatch(item.sample, query)));
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('completing a half nasal finds the anusvara spelling that its prefix did not', () => {
  const search = createSearcher([{ searchText: 'हिंदी' }]);
  search(parseQuery('हिन्'));

  expect(search(parseQuery('हिन्द'))).toHaveLength(1);
});
