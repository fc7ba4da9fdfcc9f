import {Resvg} from '@resvg/resvg-js';
import {LOGO} from '../../../src/assets/logo';
import {lightTheme} from '../../../src/theme/theme';

const {primaryFill, onFill, awning} = lightTheme.colors;

const GROUNDS = {
  none: '',
  square: `<rect width="100%" height="100%" fill="${primaryFill}"/>`,
  rounded: `<rect x="4%" y="4%" width="92%" height="92%" rx="20%" fill="${primaryFill}"/>`,
};

export const drawLogo = (pixels: number, ground: keyof typeof GROUNDS) =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
      ${GROUNDS[ground]}
      <path d="${LOGO.awning}" fill="${onFill}"/>
      <path d="${LOGO.stripes}" fill="${awning}"/>
      <path d="${LOGO.smile}" fill="none" stroke="${onFill}" stroke-width="${LOGO.smileWidth}" stroke-linecap="round"/>
    </svg>`,
    {fitTo: {mode: 'width', value: pixels}, font: {loadSystemFonts: false}},
  ).render();

/** Android shows only the middle two thirds of an adaptive or a splash icon. */
export const logoDrawable = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${LOGO.size * 1.5}"
    android:viewportHeight="${LOGO.size * 1.5}">
    <group android:translateX="${LOGO.size / 4}" android:translateY="${LOGO.size / 4}">
        <path android:fillColor="${onFill}" android:pathData="${LOGO.awning}" />
        <path android:fillColor="${awning}" android:pathData="${LOGO.stripes}" />
        <path android:strokeColor="${onFill}" android:strokeWidth="${LOGO.smileWidth}" android:strokeLineCap="round" android:pathData="${LOGO.smile}" />
    </group>
</vector>
`;
