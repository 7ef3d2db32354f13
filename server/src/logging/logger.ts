import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { describeError } from './describeError';

/** Log an error as `{ err }` with a message of your own, or pino uses the error's. */
export const createLogger = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
