import Share, { type ShareOptions } from 'react-native-share';
import { createSharing } from './sharing';

// The user dismisses the sheet, which the library reports as an error by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }: ShareOptions) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  }),
}));

test('shares the exact text', async () => {
  await createSharing().shareText(' --ar 16:9\n');

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ message: ' --ar 16:9\n' }));
});

test('dismissing the share sheet is not an error', async () => {
  await expect(createSharing().shareText('text')).resolves.toBeUndefined();
});
