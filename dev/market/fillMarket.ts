import {rebuildProjections} from '../../functions/areas';
import {currentRates} from '../../functions/core/collections';
import type {Server} from '../../functions/core/server';
import {fetchRates} from '../../functions/rates/fetchRates';
import {mediaFolder} from '../functions/mediaFolder';
import {localPlacesOf} from '../stack/emulatedServer';
import type {StackSettings} from '../stack/settings';
import {addAccount} from './accounts';
import {BUSINESSES, BUYERS} from './businesses';
import {TEST_LOGINS} from './logins';
import {pictureOf} from './pictures';
import {seededRandom} from './seededRandom';
import {addShop, type Sampling} from './shops';
import {
  addConversation,
  addPastViews,
  addPromotions,
  addRequests,
} from './trade';
import {addWeeklyList} from './weeklyList';

/** A fictional Lima market, the same each time. */
export async function fillMarket(server: Server, stack: StackSettings) {
  await fetchRates(server);
  const media = mediaFolder(localPlacesOf(stack).MEDIA_FOLDER);
  const random = seededRandom(2027);
  const sampling: Sampling = {
    server,
    random,
    rates: (await currentRates(server).get()).data()?.rates ?? {},
    storePicture: (key, good) => media.write(key, pictureOf(good)),
  };

  const [restaurantName = '', ...otherNames] = BUYERS;
  const restaurant = await addAccount(
    server,
    random,
    restaurantName,
    TEST_LOGINS.buyer.email,
  );
  const others = await Promise.all(
    otherNames.map(name => addAccount(server, random, name)),
  );
  await addWeeklyList(server, restaurant.id);

  for (const business of BUSINESSES) {
    const shop = await addShop(sampling, business);
    await addRequests(
      sampling,
      shop,
      [restaurant, ...others],
      !!business.email,
    );
    if (business.plan) {
      await addPromotions(sampling, shop);
    }
    if (business.email) {
      await addPastViews(sampling, shop);
      await addConversation(sampling, restaurant.id, shop.supplier.id);
    }
  }
  await rebuildProjections(server);
}
