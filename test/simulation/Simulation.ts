import { sumBy } from 'es-toolkit';
import { ReferenceModel } from './ReferenceModel';
import type { SimulatedUser } from './Replica';
import { SimulatedPhone } from './SimulatedPhone';
import type { ServerBackup, SimulatedServer } from './SimulatedServer';

/** Two phones and two users on one server. The first user is staff and starts with both phones. */
export class Simulation {
  readonly phones: SimulatedPhone[];
  /** Each callback lets a held or delayed request continue. */
  readonly requestReleases: (() => unknown)[] = [];
  /** The time that fixes carry, whatever the phones' clocks show. */
  gpsTimeMs = Date.parse('2026-09-01T15:30:00.000Z');
  restoreCount = 0;
  private sequenceNumber = 0;

  private constructor(
    readonly server: SimulatedServer,
    readonly users: SimulatedUser[],
    readonly backups: ServerBackup[],
  ) {
    this.phones = [0, 1].map(() => new SimulatedPhone(server.backend.url, users, users[0]));
  }

  static async create(server: SimulatedServer) {
    const users = await Promise.all(
      (['staff', 'guide'] as const).map(async role => ({
        account: await server.createAccount({ role }),
        model: new ReferenceModel(),
      })),
    );
    return new Simulation(server, users, [await server.createBackup()]);
  }

  /** Makes a record's content unique, so that it can be found without knowing its id. */
  getNextSequenceNumber() {
    return ++this.sequenceNumber;
  }

  async advanceTime(durationMs: number) {
    this.gpsTimeMs += durationMs;
    for (const phone of this.phones) await phone.device.advanceTime(durationMs);
  }

  async releaseRequests() {
    while (this.requestReleases.length > 0) {
      await this.requestReleases.shift()?.();
      await this.advanceTime(0);
    }
  }

  /** Counts what has really happened, because a step can be a no-op in the state that it meets. */
  getStatistics() {
    const requests = this.phones.flatMap(phone => phone.device.network.requests);
    return {
      writeCount: sumBy(this.users, user => user.model.countWrites()),
      requestCount: requests.length,
      failedRequestCount: requests.filter(request => request.status !== 200).length,
      // The first launch of a phone follows no kill.
      killCount: sumBy(this.phones, phone => phone.launchCount - 1),
      restoreCount: this.restoreCount,
    };
  }

  async dispose() {
    for (const phone of this.phones) await phone.dispose();
  }
}
