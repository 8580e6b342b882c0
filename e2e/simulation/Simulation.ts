import { setImmediate } from 'node:timers/promises';
import { RECORD_TYPES } from '../../frontend/src/services/sync/recordTypes';
import { sumBy } from '../../frontend/src/utils/sumBy';
import { compareModels, type Difference, type Model } from './model';
import { Random } from './Random';
import { countPhotoRows, readDatabaseState, readPhoneState } from './readState';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedPhone } from './SimulatedPhone';
import { SimulatedUser } from './SimulatedUser';
import type { Account, SimulationServer } from './SimulationServer';

const STEP_COUNT = 250;
const MAX_DRAIN_TRANSFER_COUNT = 2_000;

const STEP_WEIGHTS = {
  runUserAction: 40,
  advanceNetwork: 110,
  deliverDelayedRequest: 4,
  fireTimers: 16,
  startDownload: 5,
  changeConnection: 8,
  failStorage: 2,
  killApp: 4,
  revokeTokens: 1,
  switchAccount: 2,
  reorderOnSecondPhone: 5,
};

const USER_ACTION_WEIGHTS = {
  changeAttendance: 4,
  addVisit: 5,
  editVisit: 7,
  addInsight: 2,
  editInsight: 3,
  addStore: 1,
  editStore: 2,
  deleteRecord: 4,
  undoWrite: 4,
};

export interface SimulationResult {
  counts: Record<
    'writes' | 'requests' | 'faults' | 'records' | 'photos',
    number
  >;
  differences: Difference[];
}

/** One seed: two accounts share a phone, and the first of them also reorders on a second phone. */
export class Simulation {
  readonly eventLog: string[] = [];
  private readonly random: Random;
  private readonly network: SimulatedNetwork;
  private readonly phone: SimulatedPhone;
  private readonly secondPhone: SimulatedPhone;
  private readonly users: [SimulatedUser, SimulatedUser];
  /** Visits that both phones may have reordered, so that either slot is correct. */
  private readonly contestedVisitIds = new Set<string>();

  constructor(
    private readonly server: SimulationServer,
    seed: number,
    accounts: [Account, Account],
  ) {
    const logEvent = (message: string): void =>
      void this.eventLog.push(message);
    this.random = new Random(seed);
    this.network = new SimulatedNetwork(this.random, logEvent);
    this.phone = new SimulatedPhone(server, this.network);
    this.secondPhone = new SimulatedPhone(server, this.network);
    this.users = [
      new SimulatedUser(accounts[0], this.phone, this.random, logEvent),
      new SimulatedUser(accounts[1], this.phone, this.random, logEvent),
    ];
  }

  async runSeed(): Promise<SimulationResult> {
    await this.phone.signIn(this.users[0].account);
    await this.secondPhone.signIn(this.users[0].account);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await this.runStep(this.random.pickWeighted(STEP_WEIGHTS));
      await this.settlePhones();
    }

    this.eventLog.push('faults stopped');
    this.network.mode = 'reliable';
    this.phone.isOnline = true;
    await this.drainQueue(this.secondPhone);
    const differences: Difference[] = [];
    for (const user of this.users) {
      await this.phone.signIn(user.account);
      await this.drainQueue(this.phone);
      RECORD_TYPES.forEach((type) => this.phone.startDownload(type));
      await this.drainNetwork();
      differences.push(...(await this.listDifferences(user)));
    }
    return { counts: this.getCounts(), differences };
  }

  private async runStep(step: keyof typeof STEP_WEIGHTS): Promise<void> {
    const { phone, network, random } = this;
    this.eventLog.push(step);
    switch (step) {
      case 'runUserAction':
        return this.getSignedInUser()[
          random.pickWeighted(USER_ACTION_WEIGHTS)
        ]();
      case 'advanceNetwork':
        return network.advanceTransfer();
      case 'deliverDelayedRequest':
        return network.deliverDelayedRequest();
      case 'fireTimers':
        this.secondPhone.fireTimers();
        return phone.fireTimers();
      case 'startDownload':
        return phone.startDownload(random.pickItem(RECORD_TYPES));
      case 'changeConnection':
        return this.changeConnection();
      case 'failStorage':
        return this.runStepWithFailingStorage();
      case 'killApp':
        return phone.killAndRestart();
      case 'revokeTokens':
        return this.server.revokeTokens(phone.process.account);
      case 'switchAccount':
        return phone.signIn(random.pickItem(this.users).account);
      case 'reorderOnSecondPhone':
        return this.reorderOnSecondPhone();
    }
  }

  private getSignedInUser(): SimulatedUser {
    return this.users[0].account === this.phone.process.account
      ? this.users[0]
      : this.users[1];
  }

  private async changeConnection(): Promise<void> {
    const connection = this.random.pickWeighted({
      online: 5,
      offline: 1,
      outage: 1,
    });
    this.phone.isOnline = connection !== 'offline';
    this.network.mode = connection === 'outage' ? 'outage' : 'faulty';
    await this.phone.services.syncEngine.resumeUploads();
  }

  /** A save that fails shows an error, so it leaves the model unchanged. */
  private async runStepWithFailingStorage(): Promise<void> {
    const { storage } = this.phone.process;
    storage.isWriteFailing = () => true;
    await this.runStep(
      this.random.pickItem(['runUserAction', 'advanceNetwork'] as const),
    ).catch(this.phone.services.reportError);
    await setImmediate();
    storage.isWriteFailing = () => false;
  }

  private async reorderOnSecondPhone(): Promise<void> {
    const visitIds = [...readPhoneState(this.secondPhone).visit.keys()];
    const slot = this.random.getInteger(1, 30);
    visitIds.forEach((visitId) => this.contestedVisitIds.add(visitId));
    await this.secondPhone.services.syncEngine.writeRecords('visit', {
      update: visitIds.map((key) => ({ key, changes: { slot } })),
    });
    this.secondPhone.startDownload('visit');
  }

  /** Lets the phones finish their in-memory work, and signs in again after a 401. */
  private async settlePhones(): Promise<void> {
    await setImmediate();
    for (const phone of [this.phone, this.secondPhone]) {
      if (phone.unexpectedErrors.length > 0) {
        throw phone.unexpectedErrors[0];
      }
      if (phone.process.isTokenRejected) {
        await phone.signIn(phone.process.account);
        await setImmediate();
      }
    }
  }

  private async drainNetwork(): Promise<void> {
    for (
      let transferCount = 0;
      transferCount < MAX_DRAIN_TRANSFER_COUNT;
      transferCount += 1
    ) {
      await this.settlePhones();
      if (this.network.isIdle()) {
        return;
      }
      await (this.random.getValue() < 0.9
        ? this.network.advanceTransfer()
        : this.network.deliverDelayedRequest());
    }
    throw new Error(
      `The phones still send requests after ${MAX_DRAIN_TRANSFER_COUNT} transfers`,
    );
  }

  /** One "Retry all" must be enough once the last faulty response has arrived. */
  private async drainQueue(phone: SimulatedPhone): Promise<void> {
    await this.drainNetwork();
    await phone.services.syncEngine.retryAllRecords();
    await this.drainNetwork();
    phone.fireTimers();
    await this.drainNetwork();
    const unsyncedEntries = phone.services.recordStore.listUnsyncedEntries();
    if (unsyncedEntries.length > 0) {
      throw new Error(
        `The queue did not drain: ${JSON.stringify(unsyncedEntries)}`,
      );
    }
  }

  private async listDifferences({
    model,
    account,
  }: SimulatedUser): Promise<Difference[]> {
    const { pool } = this.server;
    const databaseState = await readDatabaseState(pool, account.userId);
    const differences = [
      ...compareModels(
        model,
        databaseState,
        (key, name) => name === 'slot' && this.contestedVisitIds.has(key),
      ),
      ...compareModels(
        databaseState,
        readPhoneState(this.phone),
        (_key, name) => name === 'photos',
      ),
    ];
    const rowCount = await countPhotoRows(pool, account.userId);
    const expectedCount = countPhotos(model);
    if (rowCount !== expectedCount) {
      differences.push({
        kind: rowCount < expectedCount ? 'lost' : 'duplicated',
        description: `photos: expected ${expectedCount} rows, found ${rowCount}`,
      });
    }
    return differences;
  }

  private getCounts(): SimulationResult['counts'] {
    return {
      writes: sumBy(this.users, (user) => user.writeCount),
      requests: this.network.requestCount,
      faults: this.network.faultCount,
      records: sumBy(this.users, ({ model }) =>
        sumBy(RECORD_TYPES, (type) => model[type].size),
      ),
      photos: sumBy(this.users, ({ model }) => countPhotos(model)),
    };
  }
}

function countPhotos(model: Model): number {
  return [...model.insight.values(), ...model.store.values()].flatMap(
    ({ photos }) => photos,
  ).length;
}
