import { singleLineSchema, type PatientQuery, type PatientRow } from '@semblante/domain';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { AccountApi } from './ApiClient';
import { bodyOf, done } from './createHttp';
import { DEADLINE_MS } from './deadline';

const RECORD = { expects: 'id' };
const LIST = { expects: 'items' };

const patient = (id: string): string => `/patients/${encodeURIComponent(id)}`;
const session = (id: string): string => `/sessions/${encodeURIComponent(id)}`;

// Cleaned first, because half an emoji cannot be put into an address.
const search = ({ q = '', ...page }: PatientQuery): AxiosRequestConfig => ({
  ...LIST,
  params: { ...page, q: singleLineSchema.parse(q) },
});

export function accountRequests(http: AxiosInstance): Omit<AccountApi, 'close'> {
  const upload = <Body>(url: string, json: object, file: string, timeout: number): Promise<Body> =>
    bodyOf(http.post(url, json, { ...RECORD, uploadFrom: file, timeout }));

  return {
    getAccount: () => bodyOf(http.get('/account', RECORD)),
    updateAccount: changes => bodyOf(http.put('/account', changes, RECORD)),
    deleteAccount: () => done(http.delete('/account')),
    listChanges: since => bodyOf(http.get('/changes', { expects: 'cursor', params: { since } })),

    listPatients: query => bodyOf(http.get('/patients', search(query))),
    suggestPatients: async q =>
      (await http.get<{ items: PatientRow[] }>('/patients/suggest', search({ q }))).data.items,
    getPatient: id => bodyOf(http.get(patient(id), RECORD)),
    createPatient: fields => bodyOf(http.post('/patients', fields, RECORD)),
    updatePatient: (id, changes) => bodyOf(http.put(patient(id), changes, RECORD)),
    deletePatient: id => done(http.delete(patient(id))),

    listSessions: (id, params) => bodyOf(http.get(`${patient(id)}/sessions`, { ...LIST, params })),
    getSession: id => bodyOf(http.get(session(id), RECORD)),
    saveSession: fields => bodyOf(http.post('/sessions', fields, RECORD)),
    deleteSession: id => done(http.delete(session(id))),
    uploadCapture: (id, capture, file) =>
      upload(`${session(id)}/captures`, capture, file, DEADLINE_MS.picture),
    generateProjection: (id, request, file) =>
      upload(`${session(id)}/projections`, request, file, DEADLINE_MS.generation),

    download: (url, file) =>
      done(http.get(url, { expects: 'savedAs', downloadTo: file, timeout: DEADLINE_MS.picture })),
  };
}
