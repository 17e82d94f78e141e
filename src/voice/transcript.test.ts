import { applyResult, EMPTY_TRANSCRIPT, getFullText } from './transcript';

const createPartial = (text, delayMs = 200) => ({ text, isFinal: false, delayMs });
const createFinal = (text, delayMs = 200) => ({ text, isFinal: true, delayMs });

function mergeResults(...results) {
  let nowMs = 0;
  let transcript = EMPTY_TRANSCRIPT;
  for (const result of results) {
    nowMs += result.delayMs;
    transcript = applyResult(transcript, result, nowMs);
  }
  return getFullText(transcript);
}

const SENTENCE = 'write an email to the whole team';

test('a partial that restarts without a final keeps both parts, once', () => {
  const results = [createPartial(SENTENCE), createPartial('about'), createFinal('about Friday')];

  expect(mergeResults(...results)).toBe(`${SENTENCE} about Friday`);
});

test('a revision replaces the partial', () => {
  expect(mergeResults(createPartial('right an email'), createPartial('write an email to'))).toBe(
    'write an email to'
  );
});

test('a shorter revision of two words replaces them', () => {
  expect(mergeResults(createPartial('twenty five'), createPartial('25'))).toBe('25');
});

test('a spoken number that is rewritten as digits is not duplicated', () => {
  expect(mergeResults(createPartial('two thousand twenty'), createPartial('2025'))).toBe('2025');
});

test('a restart that begins with a number keeps the sentence before it', () => {
  expect(mergeResults(createPartial(SENTENCE), createPartial('3'))).toBe(`${SENTENCE} 3`);
});

test('segments on both sides of a silence are joined by one space', () => {
  expect(mergeResults(createFinal('First. '), createFinal(' Second.', 5000))).toBe(
    'First. Second.'
  );
});

test('one word before a pause is not replaced by the word after it', () => {
  expect(mergeResults(createPartial('hello'), createPartial('about', 3000))).toBe('hello about');
});

test('a restart after a pause is kept even when it begins with the same word', () => {
  expect(mergeResults(createPartial(SENTENCE), createPartial('write', 3000))).toBe(
    `${SENTENCE} write`
  );
});

test('a partial that continues after a pause is not duplicated', () => {
  expect(mergeResults(createPartial('write an'), createPartial('Write an email', 3000))).toBe(
    'Write an email'
  );
});

test('a final that repeats the words before a restart does not duplicate them', () => {
  const finalText = 'Write an email to the whole team, about Friday.';

  expect(
    mergeResults(createPartial(SENTENCE), createPartial('about'), createFinal(finalText))
  ).toBe(finalText);
});

test('an empty final keeps the last partial', () => {
  expect(mergeResults(createPartial('one'), createFinal(''), createPartial('two'))).toBe('one two');
});
