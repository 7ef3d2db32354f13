import { createServer, connect, type NetConnectOpts } from 'node:net';
import { text } from 'node:stream/consumers';
import { createServer as createTlsServer, type SecureContextOptions } from 'node:tls';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listenForTest } from '../support/loopback';

/** A mail server that would gladly take a login and a message in the clear. */
export async function startMailServer(options: SMTPServerOptions) {
  const received: string[] = [];
  const smtp = new SMTPServer({
    ...options,
    allowInsecureAuth: true,
    authOptional: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      received.push(`${username} ${password}`);
      done(null, { user: username });
    },
    onRcptTo({ address }, _session, done) {
      received.push(address);
      done();
    },
    async onData(stream, _session, done) {
      received.push(await text(stream));
      done();
    },
  }).on('error', () => {});
  return { ...(await listenForTest(smtp.server)), server: smtp.server, received };
}

/**
 * Answers PostgreSQL's request for TLS: with "no" when it has no certificate. It keeps all that
 * follows, and passes it on to a real server if given one.
 */
export async function startDatabaseFront(tls: SecureContextOptions | null, real?: NetConnectOpts) {
  const received: string[] = [];
  const keep = (bytes: Buffer) => received.push(bytes.toString());
  const secured = createTlsServer({ ...tls }, client => {
    client.on('data', keep).on('error', () => {});
    if (!real) return void client.once('data', () => client.end());
    const upstream = connect(real).on('error', () => {});
    client
      .pipe(upstream)
      .pipe(client)
      .on('close', () => upstream.destroy());
  });
  const front = createServer(socket =>
    socket.once('data', () => {
      socket.write(tls ? 'S' : 'N');
      if (tls) secured.emit('connection', socket);
      else socket.on('data', keep);
    }),
  );
  return { ...(await listenForTest(front)), received };
}
