import type { FileSystem } from '../src/types/services';

type FileOperation = keyof FileSystem;

/** The subset of Web Storage that holds the files: `localStorage` in the preview, a map in tests. */
type FileTable = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createMemoryFileTable(files: Map<string, string>): FileTable {
  return {
    getItem: (name) => files.get(name) ?? null,
    setItem: (name, content) => void files.set(name, content),
    removeItem: (name) => void files.delete(name),
  };
}

function createFileError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Reproduces the behavior of @dr.pogodin/react-native-fs on one platform, with injectable faults. */
export class FakeFileSystem implements FileSystem {
  /** Operations for which this returns true reject. A rejected write leaves half of its content, as a full disk does. */
  shouldFail: (operation: FileOperation, fileName: string) => boolean = () => false;
  /** The process terminates once this many steps have run: no later operation takes effect or settles. */
  remainingStepCount = Infinity;
  /** Called when an operation finds that the process has terminated. */
  onTermination: () => void = () => undefined;

  constructor(
    private readonly files: FileTable,
    private readonly platform: 'ios' | 'android',
  ) {}

  async exists(fileName: string): Promise<boolean> {
    await this.beginOperation('exists', fileName);
    return this.files.getItem(fileName) !== null;
  }

  async getByteCount(fileName: string): Promise<number> {
    await this.beginOperation('getByteCount', fileName);
    return new TextEncoder().encode(this.getContent(fileName)).length;
  }

  async readFile(fileName: string): Promise<string> {
    await this.beginOperation('readFile', fileName);
    return this.getContent(fileName);
  }

  async writeFile(fileName: string, content: string): Promise<void> {
    await this.beginStep();
    this.files.setItem(fileName, '');
    await this.beginStep();
    this.files.setItem(fileName, content.slice(0, content.length / 2));
    await this.beginOperation('writeFile', fileName);
    this.files.setItem(fileName, content);
  }

  async moveFile(sourceName: string, targetName: string): Promise<void> {
    await this.beginOperation('moveFile', sourceName);
    if (this.platform === 'ios' && this.files.getItem(targetName) !== null) {
      throw createFileError('ENSCOCOAERRORDOMAIN516', `targetName ${targetName} already exists`);
    }
    this.files.setItem(targetName, this.getContent(sourceName));
    this.files.removeItem(sourceName);
  }

  async unlink(fileName: string): Promise<void> {
    await this.beginOperation('unlink', fileName);
    if (this.files.getItem(fileName) === null) {
      throw createFileError(
        this.platform === 'ios' ? 'ENOENT' : 'RNFS',
        `fileName ${fileName} does not exist`,
      );
    }
    this.files.removeItem(fileName);
  }

  private getContent(fileName: string): string {
    const content = this.files.getItem(fileName);
    if (content === null) {
      throw createFileError('ENOENT', `fileName ${fileName} does not exist`);
    }
    return content;
  }

  private beginStep(): Promise<void> {
    if (this.remainingStepCount-- > 0) {
      return Promise.resolve();
    }
    this.onTermination();
    return new Promise(() => undefined);
  }

  private async beginOperation(operation: FileOperation, fileName: string): Promise<void> {
    await this.beginStep();
    if (this.shouldFail(operation, fileName)) {
      // The library reports ENOENT for failures that are not about a missing file, on both platforms.
      throw createFileError('ENOENT', `Injected failure of ${operation} on ${fileName}`);
    }
  }
}
