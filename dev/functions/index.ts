import {createFunctions} from '../../functions/createFunctions';
import {localServerServices} from './localServerServices';

export const caserito = createFunctions(() => {
  const {RATE_FEED_URL = '', MEDIA_FOLDER = ''} = process.env;
  return localServerServices({RATE_FEED_URL, MEDIA_FOLDER});
});
