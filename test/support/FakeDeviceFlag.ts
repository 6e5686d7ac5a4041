import type { DeviceFlag } from '../../src/types/services';

export class FakeDeviceFlag implements DeviceFlag {
  private readonly listeners = new Set<(value: boolean) => void>();

  constructor(private value: boolean) {}

  subscribe(listener: (value: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }

  setValue(value: boolean): void {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }
}
