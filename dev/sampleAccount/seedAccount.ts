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

type ServerAddress = Pick<Stack, 'origin' | 'ca'>;

export interface SeededAccount extends Credentials {
  /** An API client authenticated as this practitioner. */
  http: AxiosInstance;
  /** Returns the new patient's id. `fields.imageConsentAt` defaults to the current time. */
  createPatient(fields: PatientChanges): Promise<string>;
}

/** Posts `body` to `authPath` and returns a client that sends the resulting access token. */
export async function createAuthenticatedClient(
  { origin, ca }: ServerAddress,
  authPath: '/auth/login' | '/auth/register',
  body: Credentials | Registration,
): Promise<AxiosInstance> {
  const http = axios.create({ baseURL: origin, httpsAgent: new Agent({ ca }), proxy: false });
  const response = await http.post<SignedIn>(authPath, body);
  http.defaults.headers.common.Authorization = `Bearer ${response.data.accessToken}`;
  return http;
}

/** Registers through the API, so that seeded data passes the same validation as user input. */
export async function seedAccount(
  server: ServerAddress,
  credentials: Credentials = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
  },
): Promise<SeededAccount> {
  const http = await createAuthenticatedClient(server, '/auth/register', {
    ...credentials,
    name: 'Sample Practitioner',
    profession: 'dermatologist',
    locale: 'system',
    lgpdConsentVersion: CONSENT_VERSION,
  });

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
