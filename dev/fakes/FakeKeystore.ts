import type { TokenStorage } from '../../mobile/src/device';
import type { FakeDisk } from './FakeDisk';
import type { Synchronous } from './FakeProcess';

export class FakeKeystore implements Synchronous<TokenStorage> {
  item: string | null = null;
  isReadable = true;
  isWritable = true;

  constructor(private readonly disk: FakeDisk) {}

  readItem(): string | null {
    if (!this.isReadable) throw new Error('The keystore is not readable');
    return this.item;
  }

  /** Deletes and then inserts, as the iOS keychain library does, so a kill can lose the item. */
  writeItem(value: string): void {
    this.deleteItem();
    this.disk.countWrite();
    this.item = value;
  }

  deleteItem(): void {
    if (!this.isWritable) throw new Error('The keystore is not writable');
    this.disk.countWrite();
    this.item = null;
  }
}
