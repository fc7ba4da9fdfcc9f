import {createFunctions} from '../../functions/createFunctions';
import {connectLocally} from './connectLocally';

export const caserito = createFunctions(() => {
  const {RATE_FEED_URL = '', MEDIA_FOLDER = ''} = process.env;
  return connectLocally({RATE_FEED_URL, MEDIA_FOLDER});
});
