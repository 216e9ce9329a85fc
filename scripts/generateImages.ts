/** Renders assets/images from the artwork in assets/art. */
import { readFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';

import { colorsByScheme } from '@/theme/colors';

const STONE_VIEW_BOX = '0 0 393 430';

/** The markup inside the root element of an SVG file. */
function readArtwork(name: string): string {
  return readFileSync(`assets/art/${name}.svg`, 'utf8').replace(/<\/?svg[^>]*>/g, '');
}

function renderSvg(markup: string, viewBox: string, widthPx: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${markup}</svg>`;
  return sharp(Buffer.from(svg)).resize(widthPx);
}

async function writeImage(fileName: string, image: Sharp): Promise<void> {
  await image.toFile(`assets/images/${fileName}`);
}

async function generateImages(): Promise<void> {
  const sprig = readArtwork('rose-sprig');
  const definitions = sprig.slice(0, sprig.indexOf('</defs>')) + '</defs>';
  const [, skyTop, , skyBottom] = colorsByScheme.dark.backdrop;
  const sky = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/></linearGradient><rect x="-60" y="-60" width="120" height="120" fill="url(#sky)"/>`;
  // Android draws a notification icon from its alpha channel alone, so lightness becomes opacity.
  const silhouette = `<filter id="alpha"><feColorMatrix values="0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 8 0 4 -4.4"/></filter><g filter="url(#alpha)">${sprig}</g>`;

  await writeImage('icon.png', renderSvg(sky + sprig, '-42 -42 84 84', 1024).removeAlpha());
  await writeImage('adaptive-icon.png', renderSvg(sprig, '-64 -64 128 128', 1024));
  await writeImage('splash.png', renderSvg(sprig, '-54 -54 108 108', 720));
  await writeImage('notification-icon.png', renderSvg(silhouette, '-38 -38 76 76', 96));
  await writeImage('rose-sprig.webp', renderSvg(sprig, '-54 -54 108 108', 600));

  for (const color of ['Pink', 'Red', 'Cream']) {
    const bloom = `${definitions}<use href="#rose-sprig-rose${color}"/>`;
    await writeImage(`rose-${color.toLowerCase()}.webp`, renderSvg(bloom, '-15 -15 30 30', 420));
  }

  const candle = `<g transform="translate(160 372)">${readArtwork('candle')}</g>`;
  for (const scheme of Object.keys(colorsByScheme)) {
    for (const stage of [1, 2, 3, 4, 5]) {
      const scene = readArtwork(`tombstone-${stage}-${scheme}`) + candle;
      // The empty Home shows stage 1 at full width; the other stages appear only in a card.
      const widthPx = stage === 1 ? 1100 : 560;
      await writeImage(`stone-${stage}-${scheme}.webp`, renderSvg(scene, STONE_VIEW_BOX, widthPx));
    }
  }
}

void generateImages();
