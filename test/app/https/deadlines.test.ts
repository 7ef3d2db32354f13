import { once } from 'node:events';
import { DEADLINE_MS } from '../../../src/services/api/deadline';
import { expectAllToFail, phoneAndServer, PLATFORMS, PROJECTION, refusal } from './phoneClient';

const silence = () => {};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', platform => {
  it('a silent server is a timeout, and the connection is given up', async () => {
    const { account, server, received } = await phoneAndServer(platform, silence);
    const call = account.getAccount();
    const [, response] = await once(server, 'request');
    const givenUp = once(response, 'close');

    jest.advanceTimersByTime(DEADLINE_MS.json);

    await expectAllToFail([call], { code: 'timeout', status: null });
    await givenUp;
    expect(received).toHaveLength(1);
  });

  it('a download that stalls halfway is a timeout, and leaves nothing', async () => {
    const { account, server, newFiles } = await phoneAndServer(platform, silence);
    const call = account.download('/1', 'cache/1.jpg');
    const [, response] = await once(server, 'request');
    await new Promise(sent => response.setHeader('Content-Type', 'image/jpeg').write('half', sent));

    jest.advanceTimersByTime(DEADLINE_MS.picture);

    await expectAllToFail([call], { code: 'timeout' });
    expect(newFiles()).toEqual([]);
  });

  it('a slow generation is waited for, and is sent once', async () => {
    const { account, server, received } = await phoneAndServer(platform, silence);
    const call = account.generateProjection('s1', PROJECTION, 'drafts/frontal.jpg');
    const [, response] = await once(server, 'request');

    jest.advanceTimersByTime(DEADLINE_MS.generation - 1);
    response.end('{"id":"g1"}');

    expect(await call).toEqual({ id: 'g1' });
    expect(received).toHaveLength(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('closing the account cancels what is in flight and sends nothing more', async () => {
    const { account, server, received, newFiles } = await phoneAndServer(platform, silence);
    const inFlight = account.getAccount();
    const [, response] = await once(server, 'request');
    const givenUp = once(response, 'close');
    const starting = account.download('/1', 'cache/1.jpg');

    account.close();

    await expectAllToFail([inFlight, starting, account.getPatient('p1')], { code: 'cancelled' });
    await givenUp;
    expect(received).toHaveLength(1);
    expect(newFiles()).toEqual([]);
  });

  it('a refresh that outlives its account reports no tokens', async () => {
    const { account, access } = await phoneAndServer(platform, (response, request) => {
      if (request.url !== '/auth/refresh') return refusal(401, 'unauthorized')(response, request);
      response.end('{"accessToken":"a","refreshToken":"r"}');
      return account.close();
    });

    await expectAllToFail([account.getAccount()], { code: 'cancelled' });

    expect(access.onRefreshed).not.toHaveBeenCalled();
  });
});
