import type { Logger } from 'pino';

export function stopOnSignal(log: Logger, stop: () => Promise<void>): void {
  // Under npm, one Ctrl-C arrives twice: from the terminal and from npm.
  let stopping: Promise<void> | undefined;

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => log.info('stopped'));
    });
  }
}
