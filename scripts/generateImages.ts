/** Renders assets/images from the artwork in assets/art. */
import { readFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';

import { TOMBSTONE_STAGES, type TombstoneStage } from '@/features/strength/computeStrength';
import { CANDLE_BASE, STONE_CENTER_X } from '@/features/tombstone/scene/geometry';
import { type ColorScheme, colorsByScheme } from '@/theme/colors';

/** The vertical crop of each stage's preview, in artwork units. */
const PREVIEW_TOPS: Record<TombstoneStage, number> = { 1: 160, 2: 145, 3: 118, 4: 84, 5: 56 };
const PREVIEW_BOTTOM = 392;
const PREVIEW_ASPECT_RATIO = 5 / 4;
/** The stone's horizontal position in a preview, as a ratio of its width. */
const PREVIEW_STONE_POSITION = 0.64;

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

function drawGlow(id: string, color: string, x: number, y: number, radius: number): string {
  return `<radialGradient id="${id}">
      <stop stop-color="${color}" stop-opacity=".75"/>
      <stop offset=".5" stop-color="${color}" stop-opacity=".22"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

/** The stone in its landscape, with a halo that ends at `top` so that a crop there leaves no edge. */
function drawScene(stage: TombstoneStage, scheme: ColorScheme, top: number): string {
  const { glow, candlelight } = colorsByScheme[scheme];
  const haloRadius = (PREVIEW_BOTTOM - top) / 2;
  return `${drawGlow('halo', glow, STONE_CENTER_X, top + haloRadius, haloRadius)}
    ${readArtwork(`landscape-${scheme}`)}
    ${readArtwork(`tombstone-${stage}-${scheme}`)}
    <g transform="translate(${CANDLE_BASE.x} ${CANDLE_BASE.y})">
      ${drawGlow('candlelight', candlelight, 0, -22, 30)}${readArtwork('candle')}${readArtwork('flame')}
    </g>`;
}

/** The image of Home's card, which fades out towards the text on its left. */
function renderPreview(stage: TombstoneStage, scheme: ColorScheme): Sharp {
  const top = PREVIEW_TOPS[stage];
  const height = PREVIEW_BOTTOM - top;
  const width = height * PREVIEW_ASPECT_RATIO;
  const left = STONE_CENTER_X - width * PREVIEW_STONE_POSITION;
  const markup = `<linearGradient id="fade">
      <stop offset=".1" stop-color="white" stop-opacity="0"/>
      <stop offset=".27" stop-color="white" stop-opacity=".18"/>
      <stop offset=".42" stop-color="white"/>
    </linearGradient>
    <mask id="mask"><rect x="${left}" y="${top}" width="${width + 1}" height="${height + 1}" fill="url(#fade)"/></mask>
    <g mask="url(#mask)">${drawScene(stage, scheme, top)}</g>`;
  return renderSvg(markup, `${left} ${top} ${width} ${height}`, 585);
}

async function generateStoneImages(scheme: ColorScheme): Promise<void> {
  const bareStone = renderSvg(drawScene(1, scheme, 170), '-104 170 600 260', 1650);
  await writeImage(`bare-stone-${scheme}.webp`, bareStone);
  for (const stage of TOMBSTONE_STAGES) {
    await writeImage(`stone-${stage}-${scheme}.webp`, renderPreview(stage, scheme));
  }
}

async function generateRoseImages(sprig: string): Promise<void> {
  await writeImage('rose-sprig.webp', renderSvg(sprig, '-54 -54 108 108', 600));
  const definitions = sprig.slice(0, sprig.indexOf('</defs>')) + '</defs>';
  for (const color of ['Pink', 'Red', 'Cream']) {
    const bloom = `${definitions}<use href="#rose-sprig-rose${color}"/>`;
    await writeImage(`rose-${color.toLowerCase()}.webp`, renderSvg(bloom, '-15 -15 30 30', 420));
  }
}

/** Android draws a notification icon from its alpha channel, so the outlines become transparent. */
function drawSilhouette(artwork: string): string {
  const mask = artwork
    .replace(/fill="#\w+"/g, 'fill="white"')
    .replace(/stroke="#\w+"( stroke-opacity="[\d.]+")?/g, 'stroke="black"')
    .replace(/stroke-width="[\d.]+"/g, 'stroke-width="1.3"');
  const square = 'x="-60" y="-60" width="120" height="120"';
  return `<mask id="mask">${mask}</mask><rect ${square} fill="white" mask="url(#mask)"/>`;
}

async function generateIcons(sprig: string): Promise<void> {
  const { backdrop, glow } = colorsByScheme.dark;
  // The sprig's amber glow turns gray over a flat dark background.
  const rose = sprig.replace(/<circle[^>]*warmGlow[^>]*><\/circle>/, '');
  const halo = drawGlow('halo', glow, 0, 0, 62);
  const sky = `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${backdrop[1]}"/><stop offset="1" stop-color="${backdrop[3]}"/>
    </linearGradient>
    <rect x="-60" y="-60" width="120" height="120" fill="url(#sky)"/>`;

  await writeImage('icon.png', renderSvg(sky + halo + rose, '-48 -48 96 96', 1024).removeAlpha());
  // Android masks an adaptive icon to 61% of its width at most, and a splash image to a circle.
  await writeImage('adaptive-icon.png', renderSvg(halo + rose, '-72 -72 144 144', 1024));
  await writeImage('splash.png', renderSvg(rose, '-48 -48 96 96', 720));
  await writeImage('notification-icon.png', renderSvg(drawSilhouette(rose), '-41 -41 82 82', 96));
}

async function generateImages(): Promise<void> {
  const sprig = readArtwork('rose-sprig');
  await generateIcons(sprig);
  await generateRoseImages(sprig);
  await generateStoneImages('dark');
  await generateStoneImages('light');
}

void generateImages();
