import { DARK_COLORS, LIGHT_COLORS } from '../../src/design/tokens';
import { writeAsset, writeLogoImage } from './logoImages';

const CATALOG_DIRECTORY = 'ios/Wellput/Images.xcassets';
const LAUNCH_LOGO_SIZE = 96;
const THEMES = [
  { name: 'light', colors: LIGHT_COLORS, appearances: undefined },
  { name: 'dark', colors: DARK_COLORS, appearances: [{ appearance: 'luminosity', value: 'dark' }] },
];

function writeContents(setName: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeAsset(`${CATALOG_DIRECTORY}/${setName}/Contents.json`, `${json}\n`);
}

/** Xcode derives every icon size from the 1024-pixel image. */
async function writeAppIcon(): Promise<void> {
  const filename = 'AppIcon.png';
  await writeLogoImage(`${CATALOG_DIRECTORY}/AppIcon.appiconset/${filename}`, {
    size: 1024,
    logoShare: 0.58,
    colors: DARK_COLORS,
    background: 'square',
  });
  writeContents('AppIcon.appiconset', {
    images: [{ filename, idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });
}

async function writeLaunchLogo(): Promise<void> {
  const images = [];
  for (const { name, colors, appearances } of THEMES) {
    for (const scale of [1, 2, 3]) {
      const filename = `${name}@${scale}x.png`;
      await writeLogoImage(`${CATALOG_DIRECTORY}/LaunchLogo.imageset/${filename}`, {
        size: LAUNCH_LOGO_SIZE * scale,
        logoShare: 1,
        colors,
        background: 'none',
      });
      images.push({ appearances, filename, idiom: 'universal', scale: `${scale}x` });
    }
  }
  writeContents('LaunchLogo.imageset', { images });
}

function writeBackgroundColor(): void {
  writeContents('Background.colorset', {
    colors: THEMES.map(({ colors, appearances }) => {
      const [red, green, blue] = [1, 3, 5].map(
        start => `0x${colors.background.slice(start, start + 2)}`
      );
      return {
        appearances,
        color: { 'color-space': 'srgb', components: { alpha: '1.000', blue, green, red } },
        idiom: 'universal',
      };
    }),
  });
}

export async function writeIosAssets(): Promise<void> {
  await writeAppIcon();
  await writeLaunchLogo();
  writeBackgroundColor();
}
