import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { MAX_BATCH_SIZE } from '@ovoo/core';
import type { ApiClient, ApiResponse } from '../api-client';
import { buildPhotoFields, buildPoints } from '../record-factories';

export type WriteKind = 'points' | 'upload' | 'deletion';

export interface Write {
  kind: WriteKind;
  ids: string[];
  fileHash?: string;
  /** Undefined when no response arrived. */
  status?: number;
}

export function hashFile(file: Buffer): string {
  return createHash('sha1').update(file).digest('hex');
}

/** One user's point batches, uploads and deletions, with a record of each attempt's outcome. */
export class WriteLoad {
  readonly writes: Write[] = [];

  constructor(
    private readonly pin: { id: string; projectId: string },
    private readonly jpeg: Buffer,
  ) {}

  /** Keeps three requests in flight until the backend stops responding. */
  async runUntilDisconnected(client: ApiClient): Promise<void> {
    const writers = [this.sendPoints, this.uploadPhoto, this.uploadAndDeleteDocument];
    await Promise.all(
      writers.map(async sendWrite => {
        while ((await sendWrite.call(this, client)) !== undefined);
      }),
    );
  }

  private sendPoints(client: ApiClient) {
    const points = buildPoints(this.pin.projectId, MAX_BATCH_SIZE);
    return this.trackWrite(
      { kind: 'points', ids: points.map(({ id }) => id) },
      client.post('/sync/points', { points }),
    );
  }

  private uploadPhoto(client: ApiClient) {
    return this.uploadFile(client, '/media', buildPhotoFields(this.pin.id));
  }

  private async uploadAndDeleteDocument(client: ApiClient) {
    const id = randomUUID();
    const status = await this.uploadFile(client, `/projects/${this.pin.projectId}/documents`, {
      id,
      title: 'Voucher',
    });
    if (status !== 200) return status;
    return this.trackWrite({ kind: 'deletion', ids: [id] }, client.delete(`/media/${id}`));
  }

  private uploadFile(client: ApiClient, path: string, fields: Record<string, string>) {
    const file = Buffer.concat([this.jpeg, randomBytes(randomInt(1_000_000))]);
    return this.trackWrite(
      { kind: 'upload', ids: [fields.id], fileHash: hashFile(file) },
      client.uploadFile(path, fields, file),
    );
  }

  private async trackWrite(write: Write, response: Promise<ApiResponse>) {
    this.writes.push(write);
    write.status = (await response.catch(() => undefined))?.status;
    return write.status;
  }
}
