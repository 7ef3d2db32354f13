import { isIPv4 } from 'node:net';
import { userInfo } from 'node:os';
import { knex, type Knex } from 'knex';
import { TypeOverrides, types, type ClientConfig } from 'pg';
import { parse, toClientConfig } from 'pg-connection-string';
import type { Logger } from 'pino';
import { outboundTls } from '../tls/policy';

const CONNECT_MS = 10_000;
const MOST_CONNECTIONS = 10;

const isLoopback = (host: string): boolean =>
  isIPv4(host) ? host.startsWith('127.') : ['localhost', '::1'].includes(host.toLowerCase());

function tlsFor(host: string, asked: ClientConfig['ssl'], privateCa?: string): ClientConfig['ssl'] {
  const isSocket = host.startsWith('/');
  if (isSocket || (isLoopback(host) && !asked)) return false;
  return outboundTls(privateCa, typeof asked === 'object' ? asked : {});
}

/**
 * What every connection to PostgreSQL is opened with. The driver is never given the address itself,
 * since it would let an `sslmode` there, or in the environment, overrule the TLS settings.
 */
export function connectionOptions(url: string, privateCa?: string): ClientConfig {
  const given = toClientConfig(parse(url));
  const host = given.host || process.env.PGHOST || 'localhost';
  const datesAsText = new TypeOverrides();
  datesAsText.setTypeParser(types.builtins.DATE, String);

  return {
    host,
    port: given.port,
    database: given.database,
    // The driver's own default is $USER, which containers and services often lack.
    user: given.user || process.env.PGUSER || userInfo().username,
    password: given.password,
    options: given.options,
    application_name: given.application_name ?? 'semblante',
    ssl: tlsFor(host, given.ssl, privateCa),
    types: datesAsText,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_MS,
  };
}

export function connectDatabase(connection: ClientConfig, logger: Logger): Knex {
  return knex({
    client: 'pg',
    connection: connection as Knex.PgConnectionConfig,
    pool: { min: 0, max: MOST_CONNECTIONS },
    acquireConnectionTimeout: CONNECT_MS,
    // Otherwise an error's message quotes the query's values.
    compileSqlOnError: false,
    log: {
      warn: message => logger.warn(message),
      error: message => logger.error(message),
      deprecate: message => logger.warn(message),
    },
  });
}
