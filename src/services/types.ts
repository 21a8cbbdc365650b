import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { PushService } from './push';

export interface AppConfig {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type ImageSource = 'library' | 'camera';

export interface PickedImage {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

export type ImagePickerResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed'; reason: 'camera_unavailable' | 'others' };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
  /** Builds a multipart body with `image` in the `file` field. */
  createUploadBody(image: PickedImage): Promise<FormData>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface GradientProps extends ViewProps {
  /** Colour stops, left to right. */
  colors: string[];
}

export interface DateTimePickerProps {
  isVisible: boolean;
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Everything the app needs from the device. The entry point passes an implementation to `<App>`. */
export interface Services {
  config: AppConfig;
  tokenStore: TokenStore;
  /** Holds the tokens that still have to be revoked, separated by spaces. */
  signedOutTokenStore: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  imagePicker: ImagePicker;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  push: PushService;
  /** Returns a language tag such as `ko-KR`. */
  getDeviceLocale(): string;
  Gradient: ComponentType<GradientProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
