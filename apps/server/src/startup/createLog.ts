import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's other fields are dropped, because PostgreSQL's hold the values of the row at fault. */
function describeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
