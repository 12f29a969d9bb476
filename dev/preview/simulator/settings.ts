import type { Position } from '@ovoo/core';
import { ObservableState } from './ObservableState';

const STORAGE_KEY = 'ovoo-preview-settings';

/** Sizes and insets in dp. */
export const DEVICE_SIZES = {
  small: { width: 360, height: 640, topInset: 24, bottomInset: 0 },
  medium: { width: 390, height: 844, topInset: 47, bottomInset: 34 },
  large: { width: 430, height: 932, topInset: 59, bottomInset: 34 },
} as const;

export interface SimulatorSettings {
  isOffline: boolean;
  locationPermission: 'always' | 'foreground' | 'approximate' | 'denied';
  areLocationServicesEnabled: boolean;
  areNotificationsAllowed: boolean;
  isCameraAllowed: boolean;
  isGalleryAllowed: boolean;
  deviceSize: keyof typeof DEVICE_SIZES;
  /** A value of the CSS `color-scheme` property. */
  colorScheme: 'light dark' | 'light' | 'dark';
  languageCode: string;
  timeZone: string;
  /** Device time minus the computer's time. */
  clockOffsetMs: number;
  playbackSpeed: number;
  gpsSignal: 'good' | 'poor' | 'none';
  position: Position;
}

export type SettingsState = ObservableState<SimulatorSettings>;

export const DEFAULT_SETTINGS: SimulatorSettings = {
  isOffline: false,
  locationPermission: 'always',
  areLocationServicesEnabled: true,
  areNotificationsAllowed: true,
  isCameraAllowed: true,
  isGalleryAllowed: true,
  deviceSize: 'medium',
  colorScheme: 'light dark',
  languageCode: 'ko',
  timeZone: 'Asia/Ulaanbaatar',
  clockOffsetMs: 0,
  playbackSpeed: 60,
  gpsSignal: 'good',
  position: { lat: 43.57, lng: 104.42 },
};

/** Returns settings that are written to `localStorage` on every change. */
export function loadSettings(): SettingsState {
  const storedSettings = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as object;
  const settings = new ObservableState({ ...DEFAULT_SETTINGS, ...storedSettings });
  settings.subscribe(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(settings.getState())));
  return settings;
}
