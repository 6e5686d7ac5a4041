import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import type { AdProvider } from './advertising';

/** UTF-8 files in the app's document directory. */
export interface FileSystem {
  exists(fileName: string): Promise<boolean>;
  getByteCount(fileName: string): Promise<number>;
  readFile(fileName: string): Promise<string>;
  writeFile(fileName: string, content: string): Promise<void>;
  /** Replaces an existing `targetName` on Android, and rejects on iOS. */
  moveFile(sourceName: string, targetName: string): Promise<void>;
  unlink(fileName: string): Promise<void>;
}

export interface FrameScheduler {
  requestFrame(callback: (timestampMs: number) => void): number;
  cancelFrame(requestId: number): void;
}

/** A device condition that can change while the app runs. */
export interface DeviceFlag {
  /** Calls `listener` with the present value and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (value: boolean) => void): () => void;
}

export interface SheetPresentation {
  readonly explanationOptions: NativeStackNavigationOptions;
  readonly presetsOptions: NativeStackNavigationOptions;
  /** Wraps the content of each sheet. */
  readonly Frame: ComponentType<PropsWithChildren>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  readonly fileSystem: FileSystem;
  readonly adProvider: AdProvider;
  readonly frameScheduler: FrameScheduler;
  readonly appActivity: DeviceFlag;
  readonly reducedMotion: DeviceFlag;
  readonly sheetPresentation: SheetPresentation;
  readonly initialSafeAreaMetrics: Metrics | null;
  /** Returns the BCP 47 tag of the device's first language. */
  getLanguageTag(): string;
  setKeepAwake(isEnabled: boolean): void;
  createId(): string;
  getCurrentDate(): Date;
}
