import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

const logger = new Logger('Queue');

/** Passes the queue library's warnings and errors to the server's log. */
export const queueLogger = new WorkerLogger(() => (level: string, message) => {
  if (level === 'error') {
    logger.error(message);
  } else if (level === 'warning') {
    logger.warn(message);
  }
});
