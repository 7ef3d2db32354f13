import { createLogger } from './logging/logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { createDirectoryMediaStore } from './media/directoryMediaStore';
import { createImageEditsModel } from './projections/imageEditsModel';
import { readSettings } from './settings/readSettings';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const { privateCa, ...settings } = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({
    certificate: { certFile: settings.TLS_CERT_FILE, keyFile: settings.TLS_KEY_FILE },
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
    databaseUrl: settings.DATABASE_URL,
    privateCa,
    tokenSecret: settings.TOKEN_SECRET,
    logger,
    media: createDirectoryMediaStore(settings.MEDIA_DIRECTORY),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM, privateCa }),
    model: createImageEditsModel({
      url: settings.MODEL_URL,
      name: settings.MODEL_NAME,
      apiKey: settings.MODEL_API_KEY,
      ca: privateCa,
    }),
  });

  // `on`, not `once`: npm forwards a signal that this process may already have received.
  const shutdownSignal = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  logger.info({ port: server.port }, 'Listening for HTTPS.');
  await shutdownSignal;
  logger.info('Stopping once the requests in flight are answered.');
  await server.close();
}

main().catch(({ message }: Error) => {
  process.stderr.write(`The Semblante server cannot run.\n${message}\n`);
  process.exitCode = 1;
});
