import { getButton, openApp, openPiles, SAMPLE, tapButton } from '../support/app';
import { startTouch } from '../support/touch';

async function openSamplePiles(page) {
  await openApp(page, SAMPLE);
  await openPiles(page);
}

export const PILES_STATES = {
  async none(page) {
    await openApp(page);
    await openPiles(page);
  },
  list: openSamplePiles,
  async dragging(page) {
    await openSamplePiles(page);
    const touch = await startTouch(page.getByTestId('drag-handle-Writing'));
    await touch.moveBy(0, 95);
  },
  async add(page) {
    await openSamplePiles(page);
    await tapButton(page, 'Add pile');
  },
  async edit(page) {
    await openSamplePiles(page);
    await tapButton(page, /^Research/);
  },
  async 'duplicate-name'(page) {
    await PILES_STATES.add(page);
    await page.getByRole('textbox').fill('writing');
  },
  async 'delete-confirmation'(page) {
    await PILES_STATES.edit(page);
    await tapButton(page, 'Delete pile');
    await getButton(page, 'Cancel').waitFor();
  },
};
