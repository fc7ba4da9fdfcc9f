export const privacy = {
  title: 'Your data',
  topics: {
    profile: {
      title: 'Your profile',
      body: 'Your e-mail, name, country, city, currency and language. A supplier sees only your name, once you send a request or a message.',
    },
    position: {
      title: 'Your position',
      body: 'It’s read on your phone to find what is near, and is never stored. Searches name only the areas around you, each about 4 km wide.',
    },
    activity: {
      title: 'Lists, requests and messages',
      body: 'Your lists and favourites are private. A request or a message is seen by its two sides, and by our staff if it’s reported. Suppliers see how often a product was viewed, not by whom.',
    },
    business: {
      title: 'Your business',
      body: 'Its name, phone, address, pin, hours, rate and published products are shown to everyone who uses Caserito. The app store takes payments; we keep only the receipt.',
    },
    none: {
      title: 'No ads, no tracking',
      body: 'Caserito has no advertising or analytics services in it.',
    },
  },
  download: 'Download my data',
  downloaded: 'Your data is saved',
  policy: 'Privacy policy',
  deletion: {
    lead: 'This can’t be undone',
    erased:
      'Your sign-in ends at once. Your profile, lists, messages, business, products and photos are erased straight after, and within 30 days at most.',
    requests:
      'Open requests are cancelled. Finished ones stay with the other side, without your name or any notes.',
    billing:
      'Deleting your account doesn’t cancel a paid plan. The app store keeps billing until you cancel it there.',
    passwordHint: 'Type it to confirm that it’s you.',
    confirm: 'Delete my account',
    done: 'Your account has been deleted',
  },
  refusals: {
    passwordNeeded: 'Type your password again to confirm.',
    wrongPassword: 'That isn’t your password.',
  },
};
