import {SetupProblem} from './prerequisites';

const cleanUps: (() => unknown)[] = [];
let stopping: Promise<never> | undefined;

export const onShutdown = (cleanUp: () => unknown) => cleanUps.push(cleanUp);

const shutDown = (exitCode: number) =>
  (stopping ??= Promise.allSettled(cleanUps.map(cleanUp => cleanUp())).then(
    () => process.exit(exitCode),
  ));

const INTERRUPTED = 130;

/**
 * Runs a command, and stops all that it started when it ends or is
 * interrupted. `main` returns the exit code, or nothing to keep running.
 */
export async function runCommand(main: () => Promise<number | void>) {
  let codeOnSignal = INTERRUPTED;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(codeOnSignal));
  }
  const fail = (error: unknown) => {
    if (!stopping) {
      console.error(error instanceof SetupProblem ? error.message : error);
    }
    return shutDown(1);
  };
  process.on('uncaughtException', fail);

  const exitCode = await main().catch(fail);
  codeOnSignal = 0;
  if (typeof exitCode === 'number') {
    await shutDown(exitCode);
  }
}
