export const priceLists = {
  catalog: {
    add: 'Add',
    search: 'Search by name or code',
    filters: {
      all: 'All',
      draft: 'Drafts',
      low: 'Low stock',
      out: 'Out of stock',
    },
    usage: '{{used}} of {{limit}} products',
    upgrade: 'Upgrade',
    published: 'Published: {{name}}',
    restock: 'Restock {{name}}',
    empty: 'Your catalog is empty',
    emptyBody:
      'Add products one by one, or bring in the price list you already keep in Excel.',
    noMatch: 'No products here',
    showAll: 'Show all products',
  },
  import: {
    title: 'Import a price list',
  },
};
