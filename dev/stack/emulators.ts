import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  copyFileSync,
  createWriteStream,
  existsSync,
  mkdirSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';
import {LOCAL_ONLY, localPlacesOf} from './emulatedServer';
import {onShutdown} from './lifetime';
import {SetupProblem} from './prerequisites';
import {addressOf, type StackSettings} from './settings';

/** Each concurrent call starts a worker of its own, so they are capped. */
const MAX_WORKERS = '6';

/** The CLI reads rules only from beside its config, so all is gathered there. */
function gatherFiles(stack: StackSettings) {
  const functions = join(stack.folder, 'functions');
  mkdirSync(functions, {recursive: true});
  writeFileSync(
    join(stack.folder, 'firebase.json'),
    JSON.stringify(stack.config),
  );
  copyFileSync('firestore.rules', join(stack.folder, 'firestore.rules'));
  copyFileSync('functions/package.json', join(functions, 'package.json'));
  writeFileSync(
    join(functions, '.env.local'),
    Object.entries(localPlacesOf(stack))
      .map(([name, value]) => `${name}='${value}'\n`)
      .join(''),
  );
  execFileSync(process.execPath, [
    'scripts/buildFunctions.mjs',
    'dev/functions',
    functions,
  ]);
}

/** Without its rules file the emulator only warns, and then allows everything. */
async function checkRulesAreOn(stack: StackSettings) {
  const {status} = await fetch(
    `http://${addressOf(stack, 'firestore')}/v1/projects/${stack.projectId}/databases/(default)/documents/rates/probe`,
    {method: 'PATCH', body: '{}'},
  );
  if (status !== 403) {
    throw new SetupProblem(
      'The Firestore emulator did not load firestore.rules.',
    );
  }
}

/** As in production, where sign-in doesn't reveal which e-mails have accounts. */
const hideKnownEmails = (stack: StackSettings) =>
  fetch(
    `http://${addressOf(stack, 'auth')}/emulator/v1/projects/${stack.projectId}/config`,
    {
      method: 'PATCH',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({
        emailPrivacyConfig: {enableImprovedEmailPrivacy: true},
      }),
    },
  );

export async function startEmulators(
  stack: StackSettings,
  {keepData = false} = {},
) {
  gatherFiles(stack);
  const hasData = existsSync(join(stack.folder, 'data'));
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${stack.projectId}`,
      ...(keepData ? ['--export-on-exit=data'] : []),
      ...(keepData && hasData ? ['--import=data'] : []),
    ],
    {
      cwd: stack.folder,
      env: {
        ...process.env,
        ...LOCAL_ONLY,
        FUNCTIONS_EMULATOR_PARALLEL: MAX_WORKERS,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
      // Out of Ctrl-C's reach: a second signal would make it skip the export.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const exited = once(cli, 'exit');
  onShutdown(() => {
    cli.kill('SIGINT');
    return exited;
  });

  const logFile = join(stack.folder, 'emulators.log');
  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, {end: false});
  cli.stderr.pipe(log, {end: false});

  await new Promise<void>((resolve, reject) => {
    let lastError = `See ${logFile}.`;
    exited.then(() =>
      reject(new SetupProblem(`The emulators did not start. ${lastError}`)),
    );
    createInterface(cli.stdout).on('line', coloured => {
      const line = stripVTControlCharacters(coloured);
      if (/downloading/i.test(line)) {
        console.log('Downloading the Firestore emulator, this once…');
      } else if (line.startsWith('Error:')) {
        lastError = line;
      } else if (line.includes('Failed to load function definition')) {
        reject(new SetupProblem(`The functions did not load. See ${logFile}.`));
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
  await Promise.all([checkRulesAreOn(stack), hideKnownEmails(stack)]);
}

/** For writing in bulk, after which the projections are rebuilt in one go. */
export async function withoutTriggers(
  stack: StackSettings,
  work: () => Promise<unknown>,
) {
  const tell = (verb: string) =>
    fetch(
      `http://${addressOf(stack, 'hub')}/functions/${verb}BackgroundTriggers`,
      {method: 'PUT'},
    );
  await tell('disable');
  try {
    await work();
  } finally {
    await tell('enable');
  }
}
