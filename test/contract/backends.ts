import { CONSENT_VERSION, type Credentials, type Registration } from '@semblante/domain';
import type { ProjectionModel } from '../../server/src/projections/ProjectionModel';
import type { ApiClient } from '../../src/services/api/ApiClient';
import { createFakeServer } from '../support/fakeApi';
import { createNodeApi } from '../support/nodeApi';
import { createNodeFiles, type NodeFiles } from '../support/nodeFiles';
import { extractResetCode } from '../support/resetCode';
import {
  createTestAccount,
  createUniqueEmail,
  setUpTestStack,
  TEST_PASSWORD,
} from '../support/testServer';

type ModelBehaviour = 'succeed' | 'refuse' | 'fail';

/** An `ApiClient` implementation under test, with the controls that the API does not expose. */
export interface Backend {
  api: ApiClient;
  files: NodeFiles;
  createAccount(): Promise<Credentials>;
  getResetCode(email: string): Promise<string>;
  setModelBehaviour(behaviour: ModelBehaviour): void;
}

export function createRegistration(): Registration {
  return {
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
    name: 'Helena Prado',
    profession: 'dermatologist',
    locale: 'system',
    lgpdConsentVersion: CONSENT_VERSION,
  };
}

export function setUpFakeBackend(): Backend {
  const server = createFakeServer();
  const files = createNodeFiles();
  const { api } = server.createClient(files);
  return {
    api,
    files,
    async createAccount() {
      const { practitioner } = await api.register(createRegistration());
      return { email: practitioner.email, password: TEST_PASSWORD };
    },
    getResetCode: async email => server.getResetCode(email)!,
    setModelBehaviour: server.setModelBehaviour,
  };
}

export function setUpRealBackend(): Backend {
  let modelBehaviour: ModelBehaviour = 'succeed';
  // Returns its input, because the contract does not cover pixels and retouching them is slow.
  const model: ProjectionModel = {
    name: 'echo',
    generative: false,
    async edit(request) {
      if (modelBehaviour === 'fail') throw new Error('modelBehaviour is "fail"');
      return modelBehaviour === 'refuse' ? null : request.picture;
    },
  };
  const stack = setUpTestStack({ model });
  const files = createNodeFiles();
  let api: ApiClient;
  beforeAll(() => {
    api = createNodeApi(stack, files).api;
  });
  return {
    get api() {
      return api;
    },
    files,
    async createAccount() {
      const { email } = await createTestAccount(stack);
      return { email, password: TEST_PASSWORD };
    },
    getResetCode: async email => extractResetCode(await stack.inbox.next(email)),
    setModelBehaviour(behaviour) {
      modelBehaviour = behaviour;
    },
  };
}
