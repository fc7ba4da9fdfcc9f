import emoji from '@iconify-json/fluent-emoji-flat/icons.json';
import {Resvg} from '@resvg/resvg-js';
import type {Category} from '../../models/products/category';
import type {Good} from './goods';

const icons: Partial<Record<string, {body: string}>> = emoji.icons;

const GROUNDS: Partial<Record<Category, string>> = {
  produce: '#DCFCE7',
  meat: '#FFE4E6',
  seafood: '#E0F2FE',
  dairy: '#DBEAFE',
  bakery: '#FFEDD5',
  pantry: '#FEF3C7',
  drinks: '#EDE9FE',
};

/** A PNG of the good's Fluent Emoji (MIT, by Microsoft) on a plain ground. */
export function pictureOf({picture, category}: Good) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="-12 -12 56 56">
    <rect x="-12" y="-12" width="56" height="56" fill="${GROUNDS[category] ?? '#E2E8F0'}"/>
    ${icons[picture]?.body}
  </svg>`;
  return new Resvg(svg, {font: {loadSystemFonts: false}}).render().asPng();
}
