// Renders every icon PNG in the repository from assets/icon/icon.svg, in the Chromium on PATH.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
const IOS_ASSETS = 'ios/Saypile/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

// CSS overrides of the SVG. The PNG has an alpha channel only where a style uncovers the page.
const STYLES = {
  square: '',
  rounded: 'svg { border-radius: 22.5% }',
  // The launcher icon of Android 7, which applies no mask or margin of its own.
  legacy: 'svg { border-radius: 22.5%; scale: calc(44 / 48) }',
  dark: `#gradient-top { stop-color: #1D262E } #gradient-bottom { stop-color: #101418 }
    #back-card { fill-opacity: 0.35 } #middle-card { fill-opacity: 0.6 }
    #front-card { fill: #7DD3FC }`,
  // iOS maps the luminance of a tinted icon to the user's color.
  tinted: `stop { stop-color: #000 } path { fill: #FFF }
    #back-card { fill-opacity: 0.45 } #middle-card { fill-opacity: 0.7 }`,
};

const OUTPUTS = [
  ['assets/images/app-mark.png', 288, STYLES.rounded],
  ['assets/icon/play-store.png', 512, STYLES.square],
  [`${IOS_ASSETS}/AppIcon.appiconset/icon-light.png`, 1024, STYLES.square],
  [`${IOS_ASSETS}/AppIcon.appiconset/icon-dark.png`, 1024, STYLES.dark],
  [`${IOS_ASSETS}/AppIcon.appiconset/icon-tinted.png`, 1024, STYLES.tinted],
  [`${IOS_ASSETS}/AppMark.imageset/app-mark@2x.png`, 192, STYLES.rounded],
  [`${IOS_ASSETS}/AppMark.imageset/app-mark@3x.png`, 288, STYLES.rounded],
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/app_mark.png`, 384, STYLES.rounded],
  [`${ANDROID_RESOURCES}/mipmap-mdpi/ic_launcher.png`, 48, STYLES.legacy],
  [`${ANDROID_RESOURCES}/mipmap-hdpi/ic_launcher.png`, 72, STYLES.legacy],
  [`${ANDROID_RESOURCES}/mipmap-xhdpi/ic_launcher.png`, 96, STYLES.legacy],
  [`${ANDROID_RESOURCES}/mipmap-xxhdpi/ic_launcher.png`, 144, STYLES.legacy],
  [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`, 192, STYLES.legacy],
];

async function renderIcons() {
  const svg = readFileSync(path.join(PROJECT_ROOT, 'assets/icon/icon.svg'), 'utf8');
  const executablePath = execSync('command -v chromium', { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const [outputPath, size, style] of OUTPUTS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`
    );
    await page.screenshot({ path: path.join(PROJECT_ROOT, outputPath), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
