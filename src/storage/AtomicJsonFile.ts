import type { FileSystem } from '../types/services';

export const MAXIMUM_FILE_BYTES = 16 * 1024 * 1024;

type FileContent =
  { readonly kind: 'missing' | 'malformed' } | { readonly kind: 'json'; readonly json: unknown };

/**
 * A JSON file that holds its old or its new content after termination at any step. The invariant: the content
 * is the target file if that exists, and otherwise the temporary file if that is complete.
 * Calls must not overlap. An I/O error rejects.
 */
export class AtomicJsonFile {
  private readonly temporaryName: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly targetName: string,
  ) {
    this.temporaryName = `${targetName}.tmp`;
  }

  async read(): Promise<FileContent> {
    await this.completeInterruptedWrite();
    return this.readJson(this.targetName);
  }

  async write(json: unknown): Promise<void> {
    const content = JSON.stringify(json);
    const byteCount = new TextEncoder().encode(content).length;
    if (byteCount > MAXIMUM_FILE_BYTES) {
      throw new RangeError(
        `${this.targetName} must be at most ${MAXIMUM_FILE_BYTES} bytes, received ${byteCount}`,
      );
    }
    await this.completeInterruptedWrite();
    await this.fileSystem.writeFile(this.temporaryName, content);
    if (await this.tryMoveToTarget()) {
      return;
    }
    // On iOS, moveFile rejects when its target exists.
    if (!(await this.fileSystem.exists(this.temporaryName))) {
      throw new Error(`${this.temporaryName} is missing after a rejected move to ${this.targetName}`);
    }
    if (await this.fileSystem.exists(this.targetName)) {
      await this.fileSystem.unlink(this.targetName);
    }
    // By the invariant the write is now committed, even if this move fails too.
    await this.tryMoveToTarget();
  }

  /** Renames the file to the first free `<name>.unreadable-<number>`, so that its content is never lost. */
  async quarantine(): Promise<void> {
    let suffix = 1;
    while (await this.fileSystem.exists(`${this.targetName}.unreadable-${suffix}`)) {
      suffix++;
    }
    await this.fileSystem.moveFile(this.targetName, `${this.targetName}.unreadable-${suffix}`);
  }

  private tryMoveToTarget(): Promise<boolean> {
    return this.fileSystem.moveFile(this.temporaryName, this.targetName).then(
      () => true,
      () => false,
    );
  }

  private async completeInterruptedWrite(): Promise<void> {
    if (
      !(await this.fileSystem.exists(this.targetName)) &&
      (await this.readJson(this.temporaryName)).kind === 'json'
    ) {
      await this.fileSystem.moveFile(this.temporaryName, this.targetName);
    }
  }

  private async readJson(fileName: string): Promise<FileContent> {
    // On Android, readFile reports ENOENT for any failure to open, so only `exists` proves that a file is missing.
    if (!(await this.fileSystem.exists(fileName))) {
      return { kind: 'missing' };
    }
    if ((await this.fileSystem.getByteCount(fileName)) > MAXIMUM_FILE_BYTES) {
      return { kind: 'malformed' };
    }
    const text = await this.fileSystem.readFile(fileName);
    try {
      return { kind: 'json', json: JSON.parse(text) };
    } catch {
      return { kind: 'malformed' };
    }
  }
}
