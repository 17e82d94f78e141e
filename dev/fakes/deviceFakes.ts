import type {
  AppLifecycle,
  Clipboard,
  HapticEffect,
  Haptics,
  KeepAwake,
  LifecycleState,
  Permissions,
  Preferences,
  ScreenReader,
  Sharing,
  StoreReview,
  VoicePermissions,
} from '../../src/services';

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  setText(text: string): void {
    this.text = text;
  }
}

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

export class FakePermissions implements Permissions {
  isMicrophoneGranted = true;
  isSpeechGranted = true;
  requestCount = 0;
  openSettingsCount = 0;
  /** Awaited by `request`, in place of the system dialog. */
  showDialog: () => Promise<void> = async () => {};

  async check(): Promise<VoicePermissions> {
    return { isMicrophoneGranted: this.isMicrophoneGranted, isSpeechGranted: this.isSpeechGranted };
  }

  async request(): Promise<VoicePermissions> {
    this.requestCount += 1;
    await this.showDialog();
    return this.check();
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

export class FakePreferences implements Preferences {
  private readonly valuesByKey = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.valuesByKey.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.valuesByKey.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.valuesByKey.delete(key);
  }
}

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeStoreReview implements StoreReview {
  requestCount = 0;
  storePageCount = 0;

  async requestReview(): Promise<void> {
    this.requestCount += 1;
  }

  async openStorePage(): Promise<void> {
    this.storePageCount += 1;
  }
}

export class FakeKeepAwake implements KeepAwake {
  lockCount = 0;

  acquire(): () => void {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}

export class FakeLifecycle implements AppLifecycle {
  private state: LifecycleState = 'active';
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  getState(): LifecycleState {
    return this.state;
  }

  subscribe(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.listeners.forEach(listener => listener(state));
  }
}

export class FakeScreenReader implements ScreenReader {
  isOn = false;
  readonly announcements: string[] = [];

  isEnabled(): boolean {
    return this.isOn;
  }

  announce(message: string): void {
    this.announcements.push(message);
  }
}
