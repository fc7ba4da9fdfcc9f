import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import {delimiter, join} from 'node:path';
import {LOOPBACK, type StackSettings} from './settings';

/** A problem for the developer to fix, told in one line. */
export class SetupProblem extends Error {}

export const findProgram = (...names: string[]) =>
  names
    .flatMap(name =>
      (process.env.PATH ?? '')
        .split(delimiter)
        .map(folder => join(folder, name)),
    )
    .find(existsSync);

const isFree = (port: number) =>
  new Promise<boolean>(resolve => {
    const probe = createServer()
      .once('error', () => resolve(false))
      .listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });

export async function checkPrerequisites({config, previewPort}: StackSettings) {
  if (!findProgram('firebase')) {
    throw new SetupProblem(
      'The Firebase CLI is missing. Install it with: npm install -g firebase-tools',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem(
      'Java is missing. Install Java 21, which the Firestore emulator runs on.',
    );
  }
  const ports = Object.values(config.emulators).flatMap(emulator =>
    typeof emulator === 'object' && 'port' in emulator ? [emulator.port] : [],
  );
  for (const port of [previewPort, ...ports]) {
    if (!(await isFree(port))) {
      throw new SetupProblem(
        `Port ${port} is busy. Stop the program that is using it and try again.`,
      );
    }
  }
}
