import {
  CONSENT_VERSION,
  type Credentials,
  type PatientChanges,
  type Registration,
  type SignedIn,
} from '@semblante/domain';
import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import type { Stack } from '../stack';

export interface SeededAccount extends Credentials {
  /** An API client authenticated as this practitioner. */
  http: AxiosInstance;
  /** Returns the new patient's id. `fields.imageConsentAt` defaults to the current time. */
  createPatient(fields: PatientChanges): Promise<string>;
}

/** Registers through the API, so that seeded data passes the same validation as user input. */
export async function seedAccount(
  { origin, ca }: Pick<Stack, 'origin' | 'ca'>,
  credentials: Credentials = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
  },
): Promise<SeededAccount> {
  const http = axios.create({ baseURL: origin, httpsAgent: new Agent({ ca }), proxy: false });
  const { data } = await http.post<SignedIn>('/auth/register', {
    ...credentials,
    name: 'Sample Practitioner',
    profession: 'dermatologist',
    locale: 'system',
    lgpdConsentVersion: CONSENT_VERSION,
  } satisfies Registration);
  http.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;

  return {
    ...credentials,
    http,
    async createPatient(fields) {
      const id = randomUUID();
      await http.post('/patients', { id, imageConsentAt: new Date().toISOString(), ...fields });
      return id;
    },
  };
}
