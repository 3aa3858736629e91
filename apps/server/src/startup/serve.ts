import type { FastifyInstance } from 'fastify';
import type { Runtime } from '../context.ts';
import { startWorkers } from '../jobs/queue.ts';
import { allJobs, closeRuntime } from './openRuntime.ts';
import { StartupProblem } from './StartupProblem.ts';
import { stopOnSignal } from './stopOnSignal.ts';

const SHUTDOWN_GRACE_MS = 10_000;

/** Serves requests and runs jobs until the process is told to stop, then lets work in hand finish. */
export async function serve(
  app: FastifyInstance,
  runtime: Runtime,
  { host, port, runsJobs = true }: { host: string; port: number; runsJobs?: boolean },
): Promise<void> {
  const address = await app.listen({ host, port }).catch((error: Error) => {
    throw new StartupProblem(
      `Cannot listen on ${host}:${port} (${error.message}): free that port or set PORT to another.`,
    );
  });
  if (runsJobs) await startWorkers(runtime, allJobs);

  stopOnSignal(runtime.log, async () => {
    // An upload or a download can last for hours, and both resume.
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await app.close();
    await closeRuntime(runtime);
  });
  runtime.log.info({ address }, 'listening');
}
