import { defineAccountTests } from './accounts';
import { setUpFakeBackend, setUpRealBackend } from './backends';
import { definePatientTests } from './patients';
import { defineProjectionTests } from './projections';
import { defineSessionTests } from './sessions';

describe.each([
  ['the in-memory fake', setUpFakeBackend],
  ['the real client and server', setUpRealBackend],
])('ApiClient contract: %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  describe('accounts', () => defineAccountTests(backend));
  describe('patients', () => definePatientTests(backend));
  describe('sessions', () => defineSessionTests(backend));
  describe('projections', () => defineProjectionTests(backend));
});
