import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { type AxiosInstance, create } from 'axios';

import { type ProfileUpdate, requestSmsCode, updateProfile, verifySmsCode } from '@/api/generated';
import { createClient } from '@/api/generated/client';

import { ApiPlayer } from './ApiPlayer';
import { DEV_COMMAND, SERVER_DIRECTORY } from './commands';

export const SAMPLE_PHONES = {
  noa: '052-555-0101',
  omer: '052-555-0102',
  dana: '052-555-0103',
  eli: '052-555-0104',
};

export interface LedgerEntry {
  paymentId: string;
  chargedAgorot: number;
  refundedAgorot: number;
}

/** The real server on a copy of the sample data. Its clock starts on Saturday 2027-01-09, 09:41. */
export class TestServer {
  /** Calls the routes under /dev. */
  readonly devApi: AxiosInstance;
  private phoneCount = 0;

  private constructor(
    readonly url: string,
    private readonly child: ChildProcess,
  ) {
    this.devApi = create({ baseURL: `${url}/dev` });
  }

  static start(): Promise<TestServer> {
    const child = spawn(
      'poetry',
      [...DEV_COMMAND, 'serve-copy', String(process.env.TEMPLATE_DATABASE)],
      {
        cwd: SERVER_DIRECTORY,
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    return new Promise((resolve, reject) => {
      child.on('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
      child.stdout.on('data', (chunk) => {
        const url = /ready at (\S+)/.exec(String(chunk))?.[1];
        if (url) resolve(new TestServer(url, child));
      });
    });
  }

  async stop(): Promise<void> {
    this.child.kill();
    await once(this.child, 'exit');
  }

  generatePhone(): string {
    this.phoneCount += 1;
    return `054-700-${String(this.phoneCount).padStart(4, '0')}`;
  }

  async readSmsCode(phone: string): Promise<string> {
    const { data } = await this.devApi.get('/sms', { params: { phone } });
    return data.items.at(-1).text.match(/\d{6}/)[0];
  }

  async signIn(phone: string): Promise<ApiPlayer> {
    const client = createClient({ baseURL: this.url, throwOnError: true });
    await requestSmsCode({ client, body: { phone } });
    const code = await this.readSmsCode(phone);
    const { data } = await verifySmsCode({ client, body: { phone, code, language: 'en' } });
    return new ApiPlayer(this, data.token, data.user);
  }

  async createPlayer(displayName: string, profile: ProfileUpdate = {}): Promise<ApiPlayer> {
    const { client, token } = await this.signIn(this.generatePhone());
    const body = { displayName, homeCity: 'tel-aviv', level: 3.5, ...profile };
    return new ApiPlayer(this, token, (await updateProfile({ client, body })).data);
  }

  async getTime(): Promise<string> {
    return (await this.devApi.get('/clock')).data.now;
  }

  /** Moves the server's clock, and resolves once every due job has run. */
  async setTime(time: string | number): Promise<void> {
    await this.devApi.post('/clock', { now: new Date(time).toISOString() });
  }

  /** `cardFormUrl` ends in the payment's id. */
  async submitCardForm(
    cardFormUrl: string,
    outcome: 'approved' | 'declined' = 'approved',
  ): Promise<void> {
    await this.devApi.post(`/payments/${cardFormUrl.split('/').at(-1)}/complete`, { outcome });
  }

  async listLedgerEntries(): Promise<LedgerEntry[]> {
    return (await this.devApi.get('/ledger')).data.items;
  }

  async sumLedger(field: 'chargedAgorot' | 'refundedAgorot'): Promise<number> {
    const entries = await this.listLedgerEntries();
    return entries.reduce((sum, entry) => sum + entry[field], 0);
  }
}
