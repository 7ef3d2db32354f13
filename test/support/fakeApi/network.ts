import type { ErrorCode } from '@semblante/domain';
import type { AccountApi, ApiClient } from '../../../src/services/api/ApiClient';
import { ApiError } from '../../../src/services/api/ApiError';
import { createDeferred } from '../deferred';
import { createServerError } from './errors';

export type MethodName = Exclude<keyof ApiClient | keyof AccountApi, 'forAccount' | 'close'>;

export interface ApiRequest {
  method: MethodName;
  args: unknown[];
}

/** `response_lost` fails after the server handled the request; all others fail before. */
export type Fault = ErrorCode | 'timeout' | 'connection_failed' | 'response_lost';

interface FaultOptions {
  /** Number of requests to fail. Defaults to 1. */
  count?: number;
  /** Restricts the fault to requests whose serialized arguments contain this substring. */
  argsInclude?: string;
}

interface FaultRule extends Required<FaultOptions> {
  method: MethodName;
  fault: Fault;
}

type Phase = 'request' | 'response';

function cloneAsJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** One device's connection to the fake server, with fault injection and a request log. */
export function createNetwork() {
  let faultRules: FaultRule[] = [];
  const pauses: { method: MethodName; phase: Phase; resumed: Promise<void> }[] = [];

  function consumeFault({ method, args }: ApiRequest) {
    const serializedArgs = JSON.stringify(args);
    const matchingRule = faultRules.find(
      rule => rule.method === method && rule.count > 0 && serializedArgs.includes(rule.argsInclude),
    );
    if (matchingRule) matchingRule.count -= 1;
    return matchingRule?.fault;
  }

  function addPause(method: MethodName, phase: Phase) {
    const { promise, resolve } = createDeferred();
    pauses.push({ method, phase, resumed: promise });
    return resolve;
  }

  async function waitForTransfer(method: MethodName, phase: Phase) {
    const index = pauses.findIndex(pause => pause.method === method && pause.phase === phase);
    if (index === -1) return network.simulateLatency();
    const [pause] = pauses.splice(index, 1);
    return pause.resumed;
  }

  const network = {
    /** Every attempted request, in order. */
    requests: [] as ApiRequest[],
    isOffline: false,
    /** Awaited before each request and each response. Replace it to reorder them. */
    simulateLatency: async (): Promise<void> => {},

    getRequests: (method: MethodName) =>
      network.requests.filter(request => request.method === method),

    injectFault(method: MethodName, fault: Fault, options: FaultOptions = {}) {
      faultRules.push({ method, fault, count: 1, argsInclude: '', ...options });
    },
    clearFaults() {
      faultRules = [];
    },

    /** Pauses the next `method` call before the server handles it. Returns the resume function. */
    pauseRequest: (method: MethodName) => addPause(method, 'request'),
    /** Pauses the next `method` call after the server handles it. Returns the resume function. */
    pauseResponse: (method: MethodName) => addPause(method, 'response'),

    async sendRequest(original: ApiRequest, handleRequest: (args: unknown[]) => Promise<unknown>) {
      const request = cloneAsJson(original);
      network.requests.push(request);
      const fault = consumeFault(request);
      await waitForTransfer(request.method, 'request');
      if (network.isOffline) throw new ApiError('connection_failed');
      if (fault === 'timeout' || fault === 'connection_failed') throw new ApiError(fault);
      if (fault && fault !== 'response_lost') throw createServerError(fault);

      const [response] = await Promise.allSettled([handleRequest(request.args).then(cloneAsJson)]);
      await waitForTransfer(request.method, 'response');
      if (fault === 'response_lost' || network.isOffline) throw new ApiError('connection_failed');
      if (response.status === 'rejected') throw response.reason;
      return response.value;
    },
  };
  return network;
}

export type Network = ReturnType<typeof createNetwork>;
