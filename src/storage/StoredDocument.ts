import type { FileSystem } from '../types/services';
import { AtomicJsonFile } from './AtomicJsonFile';

export interface DocumentFormat<Value> {
  readonly fileName: string;
  readonly defaultValue: Value;
  /** Returns undefined for a file of another shape or version. `isComplete` is false if entries were skipped. */
  decode(json: unknown): { readonly value: Value; readonly isComplete: boolean } | undefined;
  encode(value: Value): unknown;
}

/** A validated value in a file. Operations run one at a time, in the order of the calls. */
export class StoredDocument<Value> {
  private readonly file: AtomicJsonFile;
  /** Undefined until a read succeeds. Nothing is written before then, so an unread file is never overwritten. */
  private value: Value | undefined;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    fileSystem: FileSystem,
    private readonly format: DocumentFormat<Value>,
    private readonly onInvalidContent: () => void,
  ) {
    this.file = new AtomicJsonFile(fileSystem, format.fileName);
  }

  /** Rejects on an I/O error. */
  load(): Promise<Value> {
    return this.enqueue(() => this.getValue());
  }

  /** Resolves to the new value once it is on disk. If `change` throws or the write fails, the value is unchanged. */
  update(change: (value: Value) => Value): Promise<Value> {
    return this.enqueue(async () => {
      const value = change(await this.getValue());
      await this.file.write(this.format.encode(value));
      this.value = value;
      return value;
    });
  }

  private enqueue(operation: () => Promise<Value>): Promise<Value> {
    const result = this.queue.then(operation);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async getValue(): Promise<Value> {
    this.value ??= await this.readValue();
    return this.value;
  }

  private async readValue(): Promise<Value> {
    const content = await this.file.read();
    if (content.kind === 'missing') {
      return this.format.defaultValue;
    }
    const decoded = content.kind === 'json' ? this.format.decode(content.json) : undefined;
    if (!decoded?.isComplete) {
      this.onInvalidContent();
    }
    if (decoded) {
      return decoded.value;
    }
    await this.file.quarantine();
    // A complete temporary file, if there is one, now takes the target's position.
    return this.readValue();
  }
}
