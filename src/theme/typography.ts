import {StyleSheet, type TextStyle} from 'react-native';

export const typography = StyleSheet.create({
  display: {fontSize: 28, fontWeight: '900', letterSpacing: -0.4},
  title: {fontSize: 20, fontWeight: '800'},
  heading: {fontSize: 16, fontWeight: '800'},
  body: {fontSize: 15, lineHeight: 21},
  strong: {fontSize: 15, lineHeight: 21, fontWeight: '700'},
  name: {fontSize: 14, lineHeight: 18, fontWeight: '800'},
  caption: {fontSize: 13, lineHeight: 18},
  badge: {fontSize: 12, fontWeight: '800'},
  label: {
    fontSize: 11,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  price: {fontSize: 15, fontWeight: '900', fontVariant: ['tabular-nums']},
  figure: {fontSize: 22, fontWeight: '900', fontVariant: ['tabular-nums']},
});

export type TextKind = keyof typeof typography;

/** For amounts of nine digits or more, which would otherwise break between two digits. */
export const longAmounts: Partial<Record<TextKind, TextStyle>> =
  StyleSheet.create({
    display: {fontSize: 22},
    figure: {fontSize: 18},
    price: {fontSize: 13},
  });
