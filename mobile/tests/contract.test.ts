// React Native's Babel preset rewrites regular expressions that have the `u` flag.
import { expect, test } from '@jest/globals';
import { displayNameSchema, emailSchema } from '@lucerna/contract';

test.each([
  ['José 🙏🙏 𠮷田', true],
  ['Ana\u0000', false],
  ['Ana\uD83D', false],
])('the name %j is accepted: %s', (name, isAccepted) => {
  expect(displayNameSchema.safeParse(name).success).toBe(isAccepted);
});

test('direction marks are removed from an email', () => {
  expect(emailSchema.parse('\u202AAna@example.org\u202C')).toBe('ana@example.org');
});
