import config from './firebase.json';

/** One set of emulators with its preview. Tests run a second beside this one. */
export interface StackSettings {
  projectId: string;
  config: typeof config;
  previewPort: number;
  /** An ignored folder for its rules, functions, photos, data and logs. */
  folder: string;
}

export const LOOPBACK = '127.0.0.1';

export const devStack: StackSettings = {
  projectId: 'demo-caserito',
  config,
  previewPort: 5173,
  folder: 'tmp/dev',
};

type Emulator = 'auth' | 'firestore' | 'functions' | 'hub';

export const addressOf = (stack: StackSettings, emulator: Emulator) =>
  `${LOOPBACK}:${stack.config.emulators[emulator].port}`;

export const previewUrlOf = (stack: StackSettings) =>
  `http://${LOOPBACK}:${stack.previewPort}`;
