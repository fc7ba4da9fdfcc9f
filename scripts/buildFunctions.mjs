// Bundles <folder>/index.ts with models/ and its libraries into <folder>/lib.
import {build} from 'esbuild';

const [folder, outFolder = folder] = process.argv.slice(2);

await build({
  entryPoints: [`${folder}/index.ts`],
  outfile: `${outFolder}/lib/index.js`,
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'warning',
});
