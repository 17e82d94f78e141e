import './browser/preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import type { Services } from '../src/services';
import { createBrowserServices } from './browser/browserServices';
import { openPersistentStorage } from './browser/persistentStorage';
import { suppressClickAfterLongPress, trapFocusInSheets } from './browser/phoneInput';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { createSampleLibrary } from './sampleLibrary';
import { seedLibrary } from './seedLibrary';

export interface PreviewControls {
  fakes: FakeServices;
  /** What the app receives: `fakes`, with some replaced by the browser's equivalents. */
  services: Services;
}

declare global {
  interface Window {
    /** Lets a browser test control the fakes. */
    preview: PreviewControls;
    /** Defined by a browser test that must change them before the app launches. */
    configurePreview?: (controls: PreviewControls) => void;
  }
}

async function createScenario(params: URLSearchParams): Promise<FakeServices> {
  const isSample = params.get('library') === 'sample';
  const storage = await openPersistentStorage(isSample ? 'sample' : 'default');
  const fakes = createFakeServices(storage);
  fakes.device.languageTag = navigator.language;
  if (isSample && storage.isNew) await seedLibrary(fakes, createSampleLibrary());

  const speech = params.get('speech');
  if (speech === 'unavailable' || speech === 'failed') fakes.recognizer.behavior = speech;
  fakes.permissions.isMicrophoneGranted = params.get('microphone') !== 'denied';
  return fakes;
}

const fakes = await createScenario(new URLSearchParams(location.search));
const services = createBrowserServices(fakes);
window.preview = { fakes, services };
window.configurePreview?.(window.preview);
trapFocusInSheets();
suppressClickAfterLongPress();
createRoot(document.getElementById('phone')!).render(<App services={services} />);
