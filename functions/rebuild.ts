// Writes every projection anew from its sources, in the project that the
// environment names.
import {rebuildProjections} from './areas';
import {connectServer} from './core/connect';

if (process.env.GOOGLE_CLOUD_PROJECT) {
  rebuildProjections(
    connectServer({rateFeedUrl: null, receipts: null, media: null}),
  ).then(() => console.log('The projections are rebuilt.'));
} else {
  console.error('Set GOOGLE_CLOUD_PROJECT to the project to rebuild.');
  process.exitCode = 1;
}
