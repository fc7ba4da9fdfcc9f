import type {ServerServices} from '../../functions/core/server';
import {localReceipts} from '../billing/localReceipts';
import {mediaFolder} from './mediaFolder';

export type LocalPlaces = Record<'RATE_FEED_URL' | 'MEDIA_FOLDER', string>;

export const localServerServices = (places: LocalPlaces): ServerServices => ({
  rateFeedUrl: places.RATE_FEED_URL,
  receipts: localReceipts,
  media: mediaFolder(places.MEDIA_FOLDER),
});
