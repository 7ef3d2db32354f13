import { answer, json, redirect, startEndpoint, startWiretap } from '../../support/loopback';
import { UNTRUSTED_PEERS } from '../../support/untrustedPeers';
import {
  authority,
  expectAllToFail,
  NO_CONNECTION,
  phoneAndServer,
  phoneClient,
  PLATFORMS,
} from './phoneClient';

describe.each(PLATFORMS)('on %s, the app', platform => {
  it('cannot be set to an http address', async () => {
    const cleartext = await startEndpoint(null);

    expect(() => phoneClient(platform, cleartext.origin)).toThrow(/must be an https address/);
    expect(cleartext.sockets).toHaveLength(0);
  });

  it('says nothing readable to a cleartext server at its https address', async () => {
    const cleartext = await startEndpoint(null);
    const wire = await startWiretap(cleartext.port);
    const { everyKind } = phoneClient(platform, `https://127.0.0.1:${wire.port}`);

    await expectAllToFail(everyKind(), NO_CONNECTION);

    expect(wire.seen()).not.toBe('');
    expect(wire.seen()).not.toMatch(/access-1|Souza|password|patients/);
    expect(cleartext.received).toEqual([]);
  });

  it.each(UNTRUSTED_PEERS)('sends nothing to a server with %s', async (_fault, tls) => {
    const impostor = await startEndpoint(await tls(authority));
    const { everyKind, access } = phoneClient(platform, impostor.origin);

    await expectAllToFail(everyKind(), NO_CONNECTION);

    expect(impostor.sockets).not.toHaveLength(0);
    expect(impostor.received).toEqual([]);
    expect(access.onRejected).not.toHaveBeenCalled();
  });

  it.each([
    [301, 'http'],
    [302, 'http'],
    [307, 'http'],
    [308, 'https'],
  ])('follows no %i redirect to another %s origin', async (status, scheme) => {
    const elsewhere = await startEndpoint(scheme === 'https' ? await authority.issue() : null);
    const phone = await phoneAndServer(platform, redirect(status, `${elsewhere.origin}/`));

    await expectAllToFail(phone.everyKind(), NO_CONNECTION);

    expect(phone.received).not.toEqual([]);
    expect(elsewhere.sockets).toHaveLength(0);
    expect(phone.newFiles()).toEqual([]);
  });

  it('fetches no picture from an http or foreign address', async () => {
    const cleartext = await startEndpoint(null);
    const foreign = await startEndpoint(await authority.issue());
    const foreignHost = foreign.origin.replace('https://', '');
    const { account, origin, sockets } = await phoneAndServer(platform);
    const addresses = [
      `${cleartext.origin}/a.jpg`,
      `${foreign.origin}/a.jpg`,
      `${origin.replace('https', 'http')}/a.jpg`,
      `${origin}@${foreignHost}/a.jpg`,
      `${origin}\\@${foreignHost}/a.jpg`,
      `@${foreignHost}/a.jpg`,
      `//${foreignHost}/a.jpg`,
      `/\\${foreignHost}/a.jpg`,
      `/\t/${foreignHost}/a.jpg`,
      'ReactNativeBlobUtil-file:///pictures/drafts/frontal.jpg',
      '',
    ];

    const downloads = addresses.map(address => account.download(address, 'cache/a.jpg'));
    await expectAllToFail(downloads, { code: 'insecure_url', status: null });

    expect([...cleartext.sockets, ...foreign.sockets, ...sockets]).toHaveLength(0);
  });

  it.each([
    ["a portal's page", answer(200, 'text/html', '<h1>Sign in to the Wi-Fi</h1>')],
    ["a portal's JSON", json(200, { captive: true })],
    ['an empty 200', answer(200, 'image/jpeg', '')],
    ["a proxy's 401", json(401, { error: { code: 'invalid_refresh_token' } })],
    ["a firewall's 403", json(403, { message: 'Forbidden' })],
    ["a gateway's 404", answer(404, 'text/plain', 'no such service')],
    ["a load balancer's 502", answer(502, 'text/html', '<h1>Bad Gateway</h1>')],
  ])('takes %s for a failed connection, never a result or a sign-out', async (_what, reply) => {
    const { everyKind, access, newFiles, received } = await phoneAndServer(platform, reply);

    await expectAllToFail(everyKind(), NO_CONNECTION);

    expect(received.map(({ url }) => url)).not.toContain('/auth/refresh');
    expect(access.onRejected).not.toHaveBeenCalled();
    expect(newFiles()).toEqual([]);
  });
});
