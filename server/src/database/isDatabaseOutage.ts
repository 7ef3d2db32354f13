import { KnexTimeoutError } from 'knex';

// SQLSTATE classes for a lost connection, exhausted resources and a shutdown; a closed database.
const OUTAGE_STATE = /^(08|53|57|55000)/;
const SOCKET_FAULT = /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg reports a connection that died under a query with a message alone.
const LOST_CONNECTION = /(Connection terminated( unexpectedly)?|is not queryable)$/;

export function isDatabaseOutage(error: unknown): boolean {
  const { code, syscall, message } = Object(error) as NodeJS.ErrnoException;
  return (
    error instanceof KnexTimeoutError ||
    syscall === 'connect' ||
    OUTAGE_STATE.test(String(code)) ||
    SOCKET_FAULT.test(String(code)) ||
    LOST_CONNECTION.test(message)
  );
}
