import type { SkImage } from '@shopify/react-native-skia';
import type { View } from 'react-native';

import type { StorageDependencies } from '../storage/openStorage';
import type { Language } from '../storage/types';

export interface Utterance {
  text: string;
  voiceId: string;
  rate: number;
}

/** No method throws or rejects: directions are always on screen too. */
export interface Speech {
  /** Returns the id of a Vietnamese voice that works offline, or null. */
  findVoiceId(): Promise<string | null>;
  /** Interrupts the current utterance. */
  speak(utterance: Utterance): void;
  stop(): void;
}

export interface Haptics {
  /** Ignores errors. */
  signalViolation(): void;
}

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  getNowMs(): number;
  /** Calls `onFrame` before each display frame, until the returned function is called. */
  subscribeToFrames(onFrame: (timestampMs: number) => void): () => void;
}

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export interface Services extends StorageDependencies {
  speech: Speech;
  haptics: Haptics;
  clock: Clock;
  /** Returns the URI of a temporary JPEG. */
  captureView(view: View, size: ImageSize): Promise<string>;
  /** `source` is a Metro asset module id. Returns null for an image that cannot be decoded. */
  loadImage(source: number): Promise<SkImage | null>;
  createSeed(): number;
  createId(): string;
  getDeviceLanguage(): Language;
}
