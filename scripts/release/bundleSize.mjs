import {readFileSync} from 'node:fs';

export const BUDGET_BYTES = 5_500_000;

const PLACES = 'src/assets/places';

const partOf = source =>
  source.startsWith(PLACES)
    ? PLACES
    : source.replace(/.*node_modules\//, '').match(/^(@[^/]+\/)?[^/]+/)[0];

/** A bundle's bytes without the place table, and those of each package and folder. */
export function sizeOf({file, sources}) {
  const code = readFileSync(file, 'utf8');

  // After its runtime, Metro writes one definition for each source, in order.
  const [, ...modules] = code.split(/^(?=__d\()/m);
  const byPart = {};
  sources.slice(-modules.length).forEach((source, index) => {
    const part = partOf(source);
    byPart[part] = (byPart[part] ?? 0) + Buffer.byteLength(modules[index]);
  });
  return {bytes: Buffer.byteLength(code) - byPart[PLACES], byPart};
}
