import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The temporary directory and the storage faults that SQLite, files and the keystore share. */
export class FakeDisk {
  /** At 0, every write that needs space fails. */
  freeSpaceBytes = 8 * 1024 ** 3;
  private readonly rootDirectory = mkdtempSync(path.join(tmpdir(), 'ovoo-device-'));
  private interruption: { remainingWriteCount: number; callback: () => void } | null = null;

  createDirectory(name: string): string {
    const directory = path.join(this.rootDirectory, name);
    mkdirSync(directory, { recursive: true });
    return directory;
  }

  /** Lets `writeCount` durable writes succeed, then calls `callback` instead of the next one. */
  scheduleInterruption(writeCount: number, callback: () => void): void {
    this.interruption = { remainingWriteCount: writeCount, callback };
  }

  cancelInterruption(): void {
    this.interruption = null;
  }

  /** Called before each commit, file change and keystore change. */
  countWrite(): void {
    const { interruption } = this;
    if (!interruption || interruption.remainingWriteCount-- > 0) return;
    this.cancelInterruption();
    interruption.callback();
    throw new Error('The write was interrupted');
  }

  dispose(): void {
    rmSync(this.rootDirectory, { recursive: true, force: true });
  }
}
