export const TEST_PASSWORD = 'caserito-dev';

export const TEST_LOGINS = {
  buyer: {
    email: 'buyer@caserito.test',
    about: 'a restaurant in Lima, with a weekly list',
  },
  free: {email: 'free@caserito.test', about: 'a supplier on Free'},
  gold: {
    email: 'gold@caserito.test',
    about: 'a supplier on Gold, pricing in dollars at 3.80',
  },
  diamond: {email: 'diamond@caserito.test', about: 'a supplier on Diamond'},
};
