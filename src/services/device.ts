export interface Clipboard {
  setText(text: string): void;
}

export type HapticEffect = 'success' | 'impact';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface VoicePermissions {
  isMicrophoneGranted: boolean;
  /** Always true on Android, which has no speech permission. */
  isSpeechGranted: boolean;
}

export interface Permissions {
  /** Never shows a dialog. */
  check(): Promise<VoicePermissions>;
  /** May show the system dialogs. On Android these move the app to `background` and back. */
  request(): Promise<VoicePermissions>;
  openSettings(): Promise<void>;
}

export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Sharing {
  /** Opens the system share sheet. Cancelling it is not an error. */
  shareText(text: string): Promise<void>;
}

export interface StoreReview {
  /** Requests the system review dialog, which the system may decline to show. */
  requestReview(): Promise<void>;
  /** Opens the app's review page in the store. */
  openStorePage(): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Neither call throws. */
  acquire(): () => void;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export interface ScreenReader {
  isEnabled(): boolean;
  announce(message: string): void;
}

export interface DeviceInfo {
  /** The device's BCP 47 language tag, such as `hi-IN`. */
  languageTag: string;
}
