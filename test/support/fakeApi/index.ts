import mapValues from 'lodash-es/mapValues';
import type { AccountAccess, AccountApi, ApiClient } from '../../../src/services/api/ApiClient';
import { ApiError } from '../../../src/services/api/ApiError';
import { createDeferred } from '../deferred';
import { createNodeFiles, type NodeFiles } from '../nodeFiles';
import {
  createAccountHandlers,
  createAuthenticator,
  createAuthHandlers,
  findAccount,
} from './accounts';
import { createDatabase, type AccountRow, type Database } from './database';
import { createNetwork, type ApiRequest, type MethodName, type Network } from './network';
import { createPatientHandlers } from './patients';
import { createSessionHandlers } from './sessions';

type Handlers = Record<string, (...args: never[]) => Promise<unknown>>;

async function invokeHandler(handlers: Handlers, method: MethodName, args: unknown[]) {
  return handlers[method](...(args as never[]));
}

/** Returns an object with the method names of `handlers`; each method calls `sendRequest`. */
function createClientProxy<Methods extends Handlers>(
  handlers: Methods,
  sendRequest: (request: ApiRequest) => Promise<unknown>,
) {
  const proxy: Handlers = mapValues(handlers, (_handler, method) => {
    return (...args: unknown[]) => sendRequest({ method: method as MethodName, args });
  });
  return proxy as Methods;
}

function createAuthenticatedHandlers(database: Database, owner: AccountRow, files: NodeFiles) {
  return {
    ...createAccountHandlers(owner),
    ...createPatientHandlers(database, owner),
    ...createSessionHandlers(database, owner, files),
  } satisfies Omit<AccountApi, 'close'>;
}

function createAccountApi(
  database: Database,
  files: NodeFiles,
  network: Network,
  access: AccountAccess,
): AccountApi {
  const authenticateRequest = createAuthenticator(database, access);
  const cancellation = createDeferred();
  let isClosed = false;

  async function sendRequest(request: ApiRequest) {
    if (isClosed) throw new ApiError('cancelled');
    // A download is buffered, so that a lost response leaves nothing in `files`.
    const downloadBuffer = createNodeFiles();
    const handlerFiles = request.method === 'download' ? downloadBuffer : files;
    const pendingResponse = network.sendRequest(request, async args => {
      const handlers = createAuthenticatedHandlers(database, authenticateRequest(), handlerFiles);
      return invokeHandler(handlers, request.method, args);
    });
    const response = await Promise.race([pendingResponse, cancellation.promise]);
    if (isClosed) throw new ApiError('cancelled');
    for (const [path, bytes] of downloadBuffer.contents) files.contents.set(path, bytes);
    return response;
  }

  // Only the method names are read, so any account serves as the owner.
  const methods = createAuthenticatedHandlers(database, database.accounts[0], files);
  return {
    ...createClientProxy(methods, sendRequest),
    close() {
      isClosed = true;
      cancellation.resolve();
    },
  };
}

/** An in-memory implementation of the API. test/contract checks it against the real server. */
export function createFakeServer() {
  const database = createDatabase();
  const authHandlers = createAuthHandlers(database);

  return {
    database,
    createClient(files: NodeFiles) {
      const network = createNetwork();
      const api: ApiClient = {
        ...createClientProxy(authHandlers, request =>
          network.sendRequest(request, args => invokeHandler(authHandlers, request.method, args)),
        ),
        forAccount: access => createAccountApi(database, files, network, access),
      };
      return { api, network };
    },
    setModelBehaviour(behaviour: Database['modelBehaviour']) {
      database.modelBehaviour = behaviour;
    },
    expireAccessTokens() {
      for (const row of database.tokens) row.accessToken = null;
    },
    revokeRefreshTokens() {
      database.tokens = [];
    },
    getResetCode: (email: string) => findAccount(database, email)?.resetCode,
  };
}
