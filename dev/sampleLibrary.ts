import { v4 as generateUuid } from 'uuid';

import type { PileColor } from '../src/piles/colors';
import type { Pile } from '../src/piles/pile';
import { createEmptyDraft, createPromptFromDraft } from '../src/prompts/draft';
import type { RecordingFields } from '../src/prompts/prompt';
import { RECORDINGS_DIRECTORY } from '../src/services';
import type { Library } from './seedLibrary';

const PILE_COLORS_BY_NAME = {
  Writing: '#E8710A',
  Code: '#3B8BEB',
  Research: '#12A06B',
  Family: '#E0559E',
} satisfies Record<string, PileColor>;

type Sample = [
  ageHours: number,
  pileName: keyof typeof PILE_COLORS_BY_NAME | null,
  text: string,
  audioSeconds?: number,
];

// prettier-ignore
const SAMPLES: Sample[] = [
  [0.04, 'Writing', 'Rewrite this so it sounds like me: short sentences, no jargon, and keep every number exactly as it is.', 9],
  [24, null, 'Summarize this in 3 bullets'],
  [72, 'Family', 'इस संदेश का सरल हिंदी में अनुवाद करो, ताकि माँ आसानी से समझ सकें।', 7],
  [96, 'Code', 'Review this pull request as a senior engineer. List bugs first, then risky edge cases, then naming. Quote the line for each finding and suggest the smallest fix that would work. Skip anything a linter would catch.'],
  [120, 'Writing', 'Turn these meeting notes into bullets, with an owner and a date for each.'],
  [150, null, '', 21],
  [190, 'Code', 'Write unit tests for this function. One idea per test, and name each test for the behavior it checks.'],
  [240, 'Writing', 'Draft a polite follow-up to this email. Two sentences, and no "just checking in".'],
  [300, 'Code', 'Explain this error like I am new to the codebase:\n\n1. What failed\n2. Why it probably failed\n3. What to try first'],
  [360, 'Writing', 'इस ईमेल को विनम्र और औपचारिक बनाओ। ज़रूरी तारीख़ें और नाम मत बदलना।', 11],
  [430, null, 'Ask me one question at a time until you have enough to give a good answer.'],
  [520, 'Research', 'Read the three papers below and compare their methods in a table. Note the sample size of each, say what the authors admit they could not show, and end with the open questions as bullets, most important first. Say which sources disagree.', 48],
  [600, 'Writing', 'Give me ten headline options for this post. No puns, under 60 characters each.'],
  [680, 'Code', 'Convert this SQL query to use a CTE, and explain whether the plan should change.'],
  [760, 'Family', 'Plan five vegetarian dinners for this week, each under 30 minutes, with one shopping list sorted by aisle.', 14],
  [900, 'Writing', 'Proofread this. Fix only spelling and grammar, and list every change you made.'],
  [1100, 'Research', 'Make the strongest case against this idea, then tell me what evidence would change your mind.'],
  [1300, 'Code', 'Write a commit message for this diff: an imperative subject under 60 characters, and a body that says why.'],
  [1500, null, 'a misty tea estate at sunrise, soft light, 35mm film --ar 16:9'],
  [1700, 'Writing', 'Tailor my résumé summary to this job description without inventing any experience.'],
  [1900, 'Research', 'इस लेख की पाँच मुख्य बातें बताओ, और हर बात के लिए लेख से एक उदाहरण दो।'],
  [2200, 'Code', 'Write a regular expression for the pattern I describe, with three strings it matches and three it must not.'],
  [2500, 'Writing', 'Cut this to half its length. Keep the opening line and the call to action.'],
  [2900, null, 'Quiz me on this topic with five questions, and wait for each answer before you go on.'],
];

function createRecording(text: string, audioSeconds: number): RecordingFields {
  return {
    audioPath: `${RECORDINGS_DIRECTORY}/${generateUuid()}.m4a`,
    audioDurationMs: audioSeconds * 1000,
    locale: /[क-ह]/.test(text) ? 'hi-IN' : 'en-IN',
    transcriptionStatus: text === '' ? 'failed' : 'done',
  };
}

export function createSampleLibrary(): Library {
  const getTimestamp = (ageHours: number): string =>
    new Date(Date.now() - ageHours * 3_600_000).toISOString();

  const piles = Object.entries(PILE_COLORS_BY_NAME).map(([name, color], sortOrder): Pile => ({
    id: generateUuid(),
    name,
    color,
    sortOrder,
    createdAt: getTimestamp(3000),
  }));
  const prompts = SAMPLES.map(([ageHours, pileName, text, audioSeconds]) => {
    const pileId = piles.find(pile => pile.name === pileName)?.id ?? null;
    const recording = audioSeconds === undefined ? {} : createRecording(text, audioSeconds);
    const draft = { ...createEmptyDraft(pileId), ...recording, text };
    return createPromptFromDraft(draft, null, getTimestamp(ageHours));
  });
  return { piles, prompts };
}
