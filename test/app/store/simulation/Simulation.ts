import type { Credentials } from '@semblante/domain';
import type { AccountApi } from '../../../../src/services/api/ApiClient';
import { signIn } from '../../../../src/store/account/thunks';
import { createMemoryServices, type MemoryServices } from '../../../support/memoryServices';
import { flushPromises, launchApp, launchSignedInApp } from '../../../support/testApp';
import type { TestApp } from '../../../support/testApp';

const TICK_MS = 100;
const MAX_WAIT_TICKS = 10_000;
export const MAX_LATENCY_TICKS = 8;

/** One device on Jest's fake clock, whose network and disk operations take a number of ticks. */
export class Simulation {
  app!: TestApp;
  private latencyIndex = 0;
  private process = { isKilled: false };

  private constructor(
    readonly services: MemoryServices,
    /** The same account on another device, without latency or faults. */
    readonly remoteApi: AccountApi,
    private readonly credentials: Credentials,
    private readonly latencies: number[],
  ) {}

  /** Network and disk operations cycle through `latencies`, in ticks. */
  static async create(latencies: number[]) {
    const { services, credentials, stop } = await launchSignedInApp();
    stop();
    const { api } = createMemoryServices({}, services.server);
    const tokens = await api.login(credentials);
    const remoteApi = api.forAccount({ tokens, onRefreshed: jest.fn(), onRejected: jest.fn() });
    const simulation = new Simulation(services, remoteApi, credentials, latencies);
    services.network.simulateLatency = () => simulation.simulateLatency(MAX_LATENCY_TICKS);
    await simulation.launchProcess();
    return simulation;
  }

  async advanceTicks(tickCount: number) {
    for (let tick = 0; tick < tickCount; tick += 1) {
      jest.advanceTimersByTime(TICK_MS);
      await flushPromises();
    }
  }

  async advanceUntil(isDone: () => boolean) {
    for (let tick = 0; !isDone(); tick += 1) {
      if (tick > MAX_WAIT_TICKS) throw new Error(`${isDone} is false after ${tick} ticks`);
      await this.advanceTicks(1);
    }
  }

  async advanceUntilSettled<Result>(promise: Promise<Result>) {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await this.advanceUntil(() => isSettled);
    return promise;
  }

  /** Kills the process, dropping its pending disk operations, and launches a new one. */
  async restartApp() {
    this.process.isKilled = true;
    this.app.stop();
    // Requests that are already on the network reach the server before the relaunch.
    await this.advanceTicks(MAX_LATENCY_TICKS);
    await this.launchProcess();
  }

  /** Revokes this device's refresh token, waits for the forced sign-out, and signs in again. */
  async revokeTokenAndSignIn() {
    const { database } = this.services.server;
    const { refreshToken } = (await this.services.tokens.read())!;
    database.tokens = database.tokens.filter(row => row.refreshToken !== refreshToken);
    // Reconnecting starts a sync, which fails with the revoked token.
    this.services.setOnline(false);
    this.services.setOnline(true);
    await this.advanceUntil(() => this.app.store.getState().account.status === 'signedOut');
    await this.advanceUntilSettled(this.app.runThunk(signIn(this.credentials)));
  }

  private async simulateLatency(maxTicks: number) {
    this.latencyIndex = (this.latencyIndex + 1) % this.latencies.length;
    const tickCount = this.latencies[this.latencyIndex] % (maxTicks + 1);
    if (tickCount > 0) await new Promise(resolve => setTimeout(resolve, tickCount * TICK_MS));
  }

  private addDiskLatency<Input>(operation: (input: Input) => Promise<void>) {
    const { process } = this;
    return async (input: Input) => {
      await this.simulateLatency(1);
      // A killed process never resumes.
      return process.isKilled ? new Promise<void>(() => {}) : operation(input);
    };
  }

  private async launchProcess() {
    this.process = { isKilled: false };
    const { storage, files } = this.services;
    this.app = await launchApp({
      ...this.services,
      storage: {
        ...storage,
        setMany: this.addDiskLatency(storage.setMany),
        removeMany: this.addDiskLatency(storage.removeMany),
      },
      files: { ...files, remove: this.addDiskLatency(files.remove) },
    });
    await this.advanceUntil(() => this.app.store.getState().account.status === 'signedIn');
  }
}
