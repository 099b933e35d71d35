// What a browser needs to install the web app on a home screen, made from app.json and its icon.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const SIZES = [192, 512];
const APPLE_SIZE = 180;
/** The icon's margin leaves room for any mask. Where none is applied, this share of each side is cut off. */
const SPARE_MARGIN = 0.14;

/** @param {string} folder The build. */
export async function writeManifest(folder) {
  const { name, icon, web } = JSON.parse(readFileSync('app.json', 'utf8')).expo;
  const { width } = await sharp(icon).metadata();

  /** @param {string} file @param {number} size @param {number} cut */
  async function draw(file, size, cut) {
    const margin = Math.round(width * cut);
    const side = width - 2 * margin;
    await sharp(icon)
      .extract({ left: margin, top: margin, width: side, height: side })
      .resize(size)
      .png({ palette: true })
      .toFile(join(folder, file));
    return { src: `/${file}`, sizes: `${size}x${size}`, type: 'image/png' };
  }

  await draw('apple-touch-icon.png', APPLE_SIZE, SPARE_MARGIN);
  const icons = [];
  for (const size of SIZES) {
    icons.push({ ...(await draw(`icon-${size}.png`, size, SPARE_MARGIN)), purpose: 'any' });
    icons.push({ ...(await draw(`icon-maskable-${size}.png`, size, 0)), purpose: 'maskable' });
  }

  const manifest = {
    id: '/',
    name,
    short_name: name,
    lang: web.lang,
    start_url: '/',
    scope: '/',
    display: 'standalone',
    theme_color: web.themeColor,
    background_color: web.themeColor,
    icons,
  };
  writeFileSync(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
}
