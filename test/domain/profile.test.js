import { profileSchema } from '../../domain/schemas/profile.js';

test.each([
  [20, true],
  [21, false],
])('counts a name of %i emoji as the security rules do', (emojiCount, isValid) => {
  const result = profileSchema.safeParse({ displayName: '🎲'.repeat(emojiCount) });

  expect(result.success).toBe(isValid);
});
