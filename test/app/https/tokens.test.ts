import { answer, json, type Answer } from '../../support/loopback';
import {
  CAPTURE,
  expectAllToFail,
  NO_CONNECTION,
  phoneAndServer,
  PHOTO,
  refusal,
} from './phoneClient';

const RENEWED = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const expired = refusal(401, 'unauthorized');

/** A server that accepts only the renewed token. Each refresh gets the next of `refreshes`. */
async function withExpiredToken(refreshes: Answer[], onOldToken = expired) {
  const phone = await phoneAndServer('ios', (response, request) => {
    if (request.url === '/auth/refresh') return refreshes.shift()!(response, request);
    if (request.headers.authorization !== 'Bearer access-2') return onOldToken(response, request);
    const isPicture = request.url === '/picture';
    const reply = isPicture ? answer(200, 'image/jpeg', PHOTO) : json(200, { id: 'p1', items: [] });
    return reply(response, request);
  });
  return { ...phone, sentTo: (path: string) => phone.received.filter(({ url }) => url === path) };
}

it('calls that meet an expired token share one refresh, and each is repeated whole', async () => {
  const { account, access, sentTo, files } = await withExpiredToken([json(200, RENEWED)]);

  await Promise.all([
    account.listPatients({ q: 'ana' }),
    account.createPatient({ id: 'p1', name: 'Ana' }),
    account.uploadCapture('s1', CAPTURE, 'drafts/frontal.jpg'),
    account.download('/picture', 'cache/1.jpg'),
  ]);

  expect(sentTo('/auth/refresh').map(({ body }) => `${body}`)).toEqual([
    '{"refreshToken":"refresh-1"}',
  ]);
  expect(access.onRefreshed.mock.calls).toEqual([[RENEWED]]);
  for (const path of ['/patients?q=ana', '/patients', '/sessions/s1/captures']) {
    const [first, repeat] = sentTo(path);
    expect(repeat.body).toEqual(first.body);
  }
  expect(files.contents.get('cache/1.jpg')).toEqual(PHOTO);
});

it('a slow refusal of the old token asks for no second refresh', async () => {
  let quick: Promise<unknown> = Promise.resolve();
  const { account, sentTo } = await withExpiredToken(
    [json(200, RENEWED)],
    async (response, request) => {
      if (request.url === '/patients/slow') await quick;
      expired(response, request);
    },
  );

  quick = account.getPatient('quick');
  await account.getPatient('slow');

  expect(sentTo('/patients/slow')).toHaveLength(2);
  expect(sentTo('/auth/refresh')).toHaveLength(1);
});

it('a request is repeated only once, and that signs no one out', async () => {
  const useless = json(200, { ...RENEWED, accessToken: 'also refused' });
  const { account, access, sentTo } = await withExpiredToken([useless]);

  await expectAllToFail([account.getAccount()], { code: 'unauthorized', status: 401 });

  expect(sentTo('/account')).toHaveLength(2);
  expect(access.onRejected).not.toHaveBeenCalled();
});

it.each(['invalid_refresh_token', 'account_deleted'])('%s signs the user out, once', async code => {
  const { account, access, sentTo } = await withExpiredToken([refusal(401, code)]);

  await expectAllToFail([account.getAccount(), account.getPatient('p1')], { code, status: 401 });
  await expectAllToFail([account.getAccount()], { code });

  expect(access.onRejected.mock.calls).toEqual([[code]]);
  expect(sentTo('/auth/refresh')).toHaveLength(1);
});

it('a deleted account is reported even while its access token is young', async () => {
  const { account, access } = await withExpiredToken([], refusal(401, 'account_deleted'));

  await expectAllToFail([account.getAccount()], { code: 'account_deleted' });

  expect(access.onRejected.mock.calls).toEqual([['account_deleted']]);
});

it.each<[string, Answer, object]>([
  ['a dropped connection', response => response.destroy(), NO_CONNECTION],
  ["a portal's page", answer(200, 'text/html', '<h1>Wi-Fi</h1>'), NO_CONNECTION],
  ["a proxy's 401", answer(401, 'text/html', 'Who are you?'), NO_CONNECTION],
  ['a server fault', refusal(503, 'unavailable'), { code: 'unavailable' }],
])(
  '%s during a refresh signs no one out, and the next call recovers',
  async (_what, fault, failure) => {
    const { account, access } = await withExpiredToken([fault, json(200, RENEWED)]);

    await expectAllToFail([account.getPatient('p1')], failure);

    expect(await account.getPatient('p1')).toMatchObject({ id: 'p1' });
    expect(access.onRejected).not.toHaveBeenCalled();
    expect(access.onRefreshed.mock.calls).toEqual([[RENEWED]]);
  },
);
