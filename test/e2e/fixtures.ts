import {test as base, expect} from '@playwright/test';
import {openPhone} from '../support/phone';
import {closeConnections, liveServer} from '../support/servers';

export {expect};

export const test = base.extend({
  server: [
    async ({}, provide) => {
      await provide(liveServer());
      await closeConnections();
    },
    {scope: 'worker'},
  ],

  /** Opens a phone. An error in its console fails the test. */
  async open({browser}, provide) {
    const phones = [];
    await provide(async options => {
      const phone = await openPhone(browser, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    expect(phones.flatMap(phone => phone.errors)).toEqual([]);
  },
});
