/** A market stall's awning over a smile, on a 96-unit square. */
export const LOGO = {
  size: 96,
  awning:
    'M27 22h42a4 4 0 0 1 3.6 2.2L80 39v3a8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0v-3l7.4-14.8A4 4 0 0 1 27 22z',
  stripes:
    'M36 22h12v20a8 8 0 0 1-16 0v-3zM60 22h9a4 4 0 0 1 3.6 2.2L80 39v3a8 8 0 0 1-16 0v-3z',
  smile: 'M30 61c3 9 10 13 18 13s15-4 18-13',
  smileWidth: 7,
};
