import { once } from 'node:events';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { sendHttps } from '../support/sendHttps';
import { handshake, startListener } from './testListener';

const silence = () => {};

it('finishes a reply in flight to its last byte, and takes no new connection meanwhile', async () => {
  const listener = await startListener({ handler: silence });
  const reply = sendHttps(`https://127.0.0.1:${listener.port}`, { ca: listener.ca }).then(buffer);
  const [, response] = await once(listener.server, 'request');

  const closed = listener.close();
  await expect(handshake(listener)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  response.end(Buffer.alloc(8_000_000));

  expect((await reply).length).toBe(8_000_000);
  await closed;
});

it('does not wait for a peer that connected and never spoke', async () => {
  const listener = await startListener({ graceMs: 3_600_000 });
  connect(listener.port, '127.0.0.1')
    .on('error', () => {})
    .resume();
  const [accepted] = await once(listener.server, 'connection');

  await listener.close();

  expect(accepted.destroyed).toBe(true);
});

it('gives up on a request that outlasts the grace period', async () => {
  const { port, ca, server, close } = await startListener({ handler: silence, graceMs: 10 });
  const outcome = sendHttps(`https://127.0.0.1:${port}`, { ca }).catch(error => error.code);
  await once(server, 'request');

  await close();

  expect(await outcome).toBe('ECONNRESET');
});
