import type { BackupFiles, Preferences, Services } from '../../src/services';
import type { FakeServices } from '../fakes/createFakeServices';
import { createPickedFile } from '../fakes/FakeBackupFiles';

const TONE_FREQUENCIES_HZ = [262, 330, 392, 523, 392, 330];

/** Replaces the fakes that have a browser equivalent. */
export function createBrowserServices(fakes: FakeServices): Services {
  fakes.player.onTick = createTonePlayer();
  document.addEventListener('visibilitychange', () =>
    fakes.lifecycle.setState(document.hidden ? 'background' : 'active')
  );
  return {
    ...fakes,
    backupFiles: browserBackupFiles,
    preferences: browserPreferences,
    clipboard: { setText: text => navigator.clipboard.writeText(text) },
  };
}

/** The preview captures no sound, so a recording plays as a sequence of tones. */
function createTonePlayer(): (positionMs: number) => void {
  let context: AudioContext | undefined;
  return positionMs => {
    context ??= new AudioContext();
    const toneIndex = Math.floor(positionMs / 400) % TONE_FREQUENCIES_HZ.length;
    const oscillator = new OscillatorNode(context, { frequency: TONE_FREQUENCIES_HZ[toneIndex] });
    oscillator.connect(new GainNode(context, { gain: 0.08 })).connect(context.destination);
    oscillator.start();
    oscillator.stop(context.currentTime + 0.1);
  };
}

const browserPreferences: Preferences = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const browserBackupFiles: BackupFiles = {
  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? createPickedFile(new Uint8Array(await file.arrayBuffer())) : null;
  },

  async save(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return 'saved';
  },
};
