const { execFileSync } = require('node:child_process');
const { readFileSync, writeFileSync } = require('node:fs');
const { DOMParser } = require('@xmldom/xmldom');
const { chromium } = require('playwright-core');
const { PNG } = require('pngjs');
const { createVectorDrawable } = require('./createVectorDrawable');

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Craftslip/Images.xcassets';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const PNG_COLOR_TYPE_RGB = 2;

const logoSvg = readFileSync('src/assets/logo.svg', 'utf8');
const logo = new DOMParser().parseFromString(logoSvg, 'image/svg+xml').documentElement;
const logoSize = Number(logo.getAttribute('width'));
const [tile, ...symbolShapes] = Array.from(logo.children);

function writeVectorDrawables() {
  // A launcher shows the central 72 of an adaptive icon's 108 dp.
  const launcherLayer = { shapes: symbolShapes, margin: logoSize / 4, sizeDp: 108 };
  const drawables = {
    ic_launcher_foreground: launcherLayer,
    ic_launcher_monochrome: { ...launcherLayer, isOutline: true },
    ic_notification: { shapes: symbolShapes, margin: -logoSize / 6.4, sizeDp: 24, isOutline: true },
    launch_logo: { shapes: [tile, ...symbolShapes], margin: 0, sizeDp: logoSize },
  };
  Object.entries(drawables).forEach(([name, options]) =>
    writeFileSync(
      `${ANDROID_RESOURCES}/drawable/${name}.xml`,
      createVectorDrawable({ logoSize, ...options }),
    ),
  );
}

async function renderLogo(page, pixelSize, background = 'transparent') {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(
    `<style>body { margin: 0; background: ${background} }
     svg { display: block; width: 100vw; height: 100vh }</style>${logoSvg}`,
  );
  return page.screenshot({ omitBackground: true });
}

async function writeBitmaps(page) {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const path = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`;
    writeFileSync(path, await renderLogo(page, 48 * scale));
  }
  for (const scale of [2, 3]) {
    const path = `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
    writeFileSync(path, await renderLogo(page, logoSize * scale));
  }
  // iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
  const appIcon = PNG.sync.read(await renderLogo(page, 1024, tile.getAttribute('fill')));
  writeFileSync(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    PNG.sync.write(appIcon, { colorType: PNG_COLOR_TYPE_RGB }),
  );
}

async function generateIcons() {
  writeVectorDrawables();
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    await writeBitmaps(await browser.newPage());
  } finally {
    await browser.close();
  }
}

generateIcons();
