import { expect, test } from 'vitest';

import { adaptForLiturgy } from './liturgical-adaptation';

test.each([
  ['Yahweh is my shepherd.', 'The LORD is my shepherd.'],
  [
    'He rose. Yahweh’s word came, saying, “Yahweh reigns.”',
    'He rose. The LORD’s word came, saying, “The LORD reigns.”',
  ],
  ['Sing to Yahweh, all the earth. Praise Yah!', 'Sing to the LORD, all the earth. Praise the LORD!'],
  ['for Yah, Yahweh, is my strength', 'for the LORD is my strength'],
  ['The Lord Yahweh says:', 'The Lord GOD says:'],
  ['Yahweh, you have searched me.', 'LORD, you have searched me.'],
  ['Speak, Yahweh; for your servant hears.', 'Speak, LORD; for your servant hears.'],
  ['Now, Yahweh our God, save us.', 'Now, LORD our God, save us.'],
  ['O Yahweh, why do you make us wander?', 'O LORD, why do you make us wander?'],
  ['I, Yahweh, have called you.', 'I, the LORD, have called you.'],
  ['Yahweh, the God of Israel, says', 'The LORD, the God of Israel, says'],
  ['Hear me, you° great men', 'Hear me, you great men'],
])('adapts "%s"', (text, expectedText) => {
  expect(adaptForLiturgy(text)).toBe(expectedText);
});
