import assert from 'node:assert/strict';

import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { delay, noop, range } from 'es-toolkit';

import { eraseSyncedRecords, pullChanges } from '@Generated/sdk.gen';
import type { PushRequest } from '@Generated/types.gen';
import { formatRecordKey } from '@Services/Storage/ChangeQueue';
import type { RecordChange } from '@Stores/recordChanges';
import { MILLISECONDS_PER_DAY } from '@Tests/support/accountFactories';
import { MILLISECONDS_PER_MINUTE } from '@Utils/clockTimes';

import { assertConvergence, mapLiveRecords } from './convergence';
import { buildRandomSave, buildRandomSaves } from './randomChanges';
import { SeededRandom } from './SeededRandom';
import { SimulatedPhone } from './SimulatedPhone';
import { WriteHistory } from './WriteHistory';

const PHONE_COUNT = 3;
const ROUND_COUNT = 4;
const ACTIONS_PER_ROUND = 30;
const CLOCK_ERRORS = [-MILLISECONDS_PER_DAY, 0, MILLISECONDS_PER_DAY];
const ACTION_WEIGHTS = {
  saveRecord: 32,
  deleteRecord: 12,
  syncPhone: 24,
  crashSync: 10,
  restartApp: 4,
  changeConnection: 10,
  repeatPush: 6,
  changeClock: 1,
  eraseServerCopy: 1,
};
const ACTION_NAMES = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
  Array<keyof typeof ACTION_WEIGHTS>(weight).fill(name as keyof typeof ACTION_WEIGHTS),
);

const sendOverHttp = axios.getAdapter('http');

/** Three phones on one account. Actions also run while a request or its reply is in flight. */
export class Simulation {
  private readonly random: SeededRandom;
  private readonly phones: SimulatedPhone[];
  private readonly history = new WriteHistory();
  private readonly sentPushes: InternalAxiosRequestConfig[] = [];
  private readonly crashingPhones = new Set<SimulatedPhone>();
  /** Faults are injected only while this is above zero. */
  private remainingActionCount = 0;

  constructor(
    private readonly baseUrl: string,
    private readonly seed: number,
    private readonly countEvent: (name: string) => void,
  ) {
    this.random = new SeededRandom(seed);
    this.phones = range(PHONE_COUNT).map(() => {
      const phone: SimulatedPhone = new SimulatedPhone({
        baseUrl,
        adapter: (request) => this.sendRequest(phone, request),
      });
      phone.clockError = this.random.pickItem(CLOCK_ERRORS);
      return phone;
    });
  }

  async runScenario() {
    for (const phone of this.phones) await phone.signIn(`seed-${this.seed}@example.com`);
    await this.phones[0]!.enableSync();
    for (let round = 0; round < ROUND_COUNT; round += 1) await this.runRound();
  }

  private async runRound() {
    this.remainingActionCount = ACTIONS_PER_ROUND;
    while (this.remainingActionCount > 0) await this.runRandomAction();

    this.phones.forEach((phone) => (phone.isOnline = true));
    for (const phone of [...this.phones, ...this.phones]) await phone.runSync();
    const { client } = this.phones[0]!.session.store.getState();
    const { changes } = (await pullChanges({ client })).data;
    this.history.assertOutcome(mapLiveRecords(changes), this.countEvent);
    this.phones.forEach((phone) => assertConvergence(phone, changes));
  }

  private async sendRequest(phone: SimulatedPhone, request: InternalAxiosRequestConfig) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    if (!phone.isOnline) throw networkError;
    if (this.remainingActionCount === 0 || !/push|pull/.test(request.url!))
      return sendOverHttp(request);

    if (request.method === 'post') {
      this.sentPushes.push(request);
      if (this.random.drawBoolean(25)) await this.editPushedRecord(phone, JSON.parse(request.data));
    }
    // Small pages make a pull of a few records span several requests.
    const url = request.url!.replace(/limit=\d+/, `limit=${2 + this.random.drawInteger(10)}`);
    await this.interleaveActions();
    const reply = await sendOverHttp({ ...request, url });
    await this.interleaveActions();
    if (phone.isOnline && this.random.drawBoolean(85)) return reply;
    this.countEvent('lostReply');
    throw networkError;
  }

  private async interleaveActions() {
    while (this.remainingActionCount > 0 && this.random.drawBoolean(30))
      await this.runRandomAction();
  }

  private async runRandomAction() {
    const name = this.random.pickItem(ACTION_NAMES);
    const phone = this.random.pickItem(this.phones);
    this.remainingActionCount -= 1;
    if (this.crashingPhones.has(phone)) return;
    // An action returns false if it does not apply in the current state.
    if ((await this[name](phone)) !== false) this.countEvent(name);
  }

  private saveRecord(phone: SimulatedPhone) {
    return this.writeChange(phone, buildRandomSave(this.random));
  }

  private async editPushedRecord(phone: SimulatedPhone, { changes }: PushRequest) {
    if (this.crashingPhones.has(phone)) return;
    const { collection, id } = this.random.pickItem(changes);
    const saves = buildRandomSaves(this.random, id);
    await this.writeChange(
      phone,
      saves.find((save) => save.collection.name === collection)!,
    );
    this.countEvent('editPushedRecord');
  }

  private deleteRecord(phone: SimulatedPhone) {
    const { collection, id } = buildRandomSave(this.random);
    if (!phone.stores.getReader(collection).getById(id)) return false;
    return this.writeChange(phone, { collection, id, record: null });
  }

  private async writeChange(phone: SimulatedPhone, change: RecordChange) {
    // The corrected clock lags by the latency of one reply. Writes closer than that have no order.
    if (phone.isClockCorrected) {
      const clockLag = Date.now() - phone.session.getServerTime();
      assert(Math.abs(clockLag) < MILLISECONDS_PER_MINUTE, `the clock is ${clockLag} ms behind`);
      await delay(clockLag + 3);
    }
    const readRecord = () => phone.stores.getReader(change.collection).getById(change.id);
    const applyChange = () => phone.stores.applyChanges([change]);
    const previousValue = JSON.stringify(readRecord());
    if (!phone.isSyncing && this.random.drawBoolean(10)) {
      this.countEvent('crashWrite');
      await phone.crashDuring(applyChange, this.random.drawInteger(3));
      if (JSON.stringify(readRecord()) === previousValue) return;
    } else {
      applyChange();
    }
    const key = formatRecordKey({ collection: change.collection.name, id: change.id });
    this.history.addWrite(key, readRecord(), phone.isClockCorrected);
  }

  private async syncPhone(phone: SimulatedPhone) {
    if (phone.isSyncing) return false;
    if (phone.isOnline && !phone.isClockCorrected) {
      await phone.session.refreshAccount();
      phone.isClockCorrected = true;
    }
    return phone.runSync();
  }

  private async crashSync(phone: SimulatedPhone) {
    if (phone.isSyncing) return false;
    this.crashingPhones.add(phone);
    await phone.crashDuring(() => phone.runSync(), this.random.drawInteger(6));
    return this.crashingPhones.delete(phone);
  }

  private restartApp(phone: SimulatedPhone) {
    return !phone.isSyncing && phone.restartApp();
  }

  private changeConnection(phone: SimulatedPhone) {
    phone.isOnline = this.random.drawBoolean(65);
  }

  /** Delivers a late copy of any earlier push. */
  private repeatPush() {
    return (
      this.sentPushes.length > 0 && sendOverHttp(this.random.pickItem(this.sentPushes)).catch(noop)
    );
  }

  private changeClock(phone: SimulatedPhone) {
    phone.clockError = this.random.pickItem(CLOCK_ERRORS);
    phone.isClockCorrected = false;
  }

  private async eraseServerCopy(phone: SimulatedPhone) {
    if (!phone.isOnline) return false;
    await phone.session.changeAccount((client) => eraseSyncedRecords({ client }));
    await this.interleaveActions();
    phone.isOnline = true;
    return phone.enableSync();
  }
}
