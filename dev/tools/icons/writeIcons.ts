// Writes both platforms' icons, launch logos and colours from the logo and theme.
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {darkTheme, lightTheme, type Theme} from '../../../src/theme/theme';
import {drawLogo, logoDrawable} from './drawLogo';
import {opaquePng} from './opaquePng';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Caserito/Images.xcassets';

/** For Android 7, which has no adaptive icons. */
const ICON_PIXELS = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const LAUNCH_LOGO_POINTS = 160;

function write(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}

const androidColors = ({colors}: Theme) => `<resources>
    <color name="brand">${colors.primaryFill}</color>
    <color name="accent">${colors.primary}</color>
</resources>
`;

write(`${ANDROID}/values/colors.xml`, androidColors(lightTheme));
write(`${ANDROID}/values-night/colors.xml`, androidColors(darkTheme));
write(`${ANDROID}/drawable/logo.xml`, logoDrawable);
for (const [density, pixels] of Object.entries(ICON_PIXELS)) {
  write(
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    drawLogo(pixels, 'rounded').asPng(),
  );
}

const writeAssetSet = (set: string, contents: object) =>
  write(
    `${IOS}/${set}/Contents.json`,
    `${JSON.stringify({...contents, info: {author: 'xcode', version: 1}}, null, 2)}\n`,
  );

const writeImageSet = <Image extends {filename: string; png: Buffer}>(
  set: string,
  images: Image[],
) =>
  writeAssetSet(set, {
    images: images.map(({png, ...image}) => {
      write(`${IOS}/${set}/${image.filename}`, png);
      return {...image, idiom: 'universal'};
    }),
  });

writeImageSet('AppIcon.appiconset', [
  {
    filename: 'icon.png',
    platform: 'ios',
    size: '1024x1024',
    png: opaquePng(drawLogo(1024, 'square')),
  },
]);
writeImageSet(
  'LaunchLogo.imageset',
  [2, 3].map(scale => ({
    filename: `logo@${scale}x.png`,
    scale: `${scale}x`,
    png: drawLogo(LAUNCH_LOGO_POINTS * scale, 'none').asPng(),
  })),
);

const [red, green, blue] = [1, 3, 5].map(
  start => `0x${lightTheme.colors.primaryFill.slice(start, start + 2)}`,
);
writeAssetSet('Brand.colorset', {
  colors: [
    {
      idiom: 'universal',
      color: {
        'color-space': 'srgb',
        components: {red, green, blue, alpha: '1.000'},
      },
    },
  ],
});
