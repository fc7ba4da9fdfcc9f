import {previewConfig} from '../preview/server/config';
import {onShutdown} from './lifetime';
import type {StackSettings} from './settings';

/** On SIGTERM Vite exits at once, which would leave the emulators running. */
async function withoutExitHandler<Server>(create: () => Promise<Server>) {
  const ours = process.listeners('SIGTERM');
  const server = await create();
  process
    .listeners('SIGTERM')
    .filter(listener => !ours.includes(listener))
    .forEach(listener => process.off('SIGTERM', listener));
  return server;
}

/** Reloads as the source changes. */
export async function serveLivePreview(stack: StackSettings) {
  const {createServer} = await import('vite');
  const server = await withoutExitHandler(() =>
    createServer(previewConfig(stack, 'development')),
  );
  onShutdown(() => server.close());
  await server.listen();
}

/** A production build, for tests and timings. */
export async function serveBuiltPreview(stack: StackSettings) {
  const {build, preview} = await import('vite');
  await build(previewConfig(stack, 'production'));
  const server = await withoutExitHandler(() =>
    preview(previewConfig(stack, 'production')),
  );
  onShutdown(() => server.close());
}
