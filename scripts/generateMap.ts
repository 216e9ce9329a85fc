/** Projects Natural Earth's public domain data into the land dots and country positions of the map. */
import { readFileSync, writeFileSync } from 'node:fs';

import { geoArea, geoCentroid, geoNaturalEarth1, geoPath } from 'd3-geo';
import type { Feature, Polygon } from 'geojson';
import sharp from 'sharp';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import countryNames from '@/data/countryNames.json';

type Coordinates = [longitude: number, latitude: number];
type LandTest = (x: number, y: number) => boolean;

interface DotGrid {
  columnSpacing: number;
  rowSpacing: number;
  /** Per row, its runs of adjacent dots as `[x of the first dot, dot count]`. */
  rows: [number, number][][];
}

const OUTPUT_PATH = 'src/features/map/generated/world.gen.json';
const CREDIT = 'Made with Natural Earth (naturalearthdata.com), public domain, via world-atlas.';
const ANTARCTICA_ID = '010';

const MAP_WIDTH = 1000;
const MAP_HEIGHT = 580;
const COARSE_DOT_SPACING = 10;
const FINE_DOT_SPACING = 5;
/** Of 255. It is low so that coastal pixels count as land. */
const MIN_LAND_ALPHA = 48;
/** A phone has more height than width to spare. */
const VERTICAL_STRETCH = 1.2;

/** For territories without a shape of their own, and countries whose centroid would mislead. */
const COORDINATE_OVERRIDES: Partial<Record<string, Coordinates>> = {
  AQ: [-57, -63.4],
  BQ: [-68.3, 12.2],
  BV: [3.4, -54.4],
  CC: [96.9, -12.2],
  CL: [-71, -34],
  CX: [105.6, -10.5],
  GF: [-53.2, 3.9],
  GP: [-61.6, 16.2],
  HR: [16.2, 45.6],
  KI: [173, 1.4],
  MQ: [-61, 14.6],
  MY: [102, 4],
  NO: [9, 61.3],
  RE: [55.5, -21.1],
  SJ: [16, 78.6],
  TK: [-171.8, -9.2],
  VN: [108.2, 14.5],
  XK: [20.9, 42.6],
  YT: [45.1, -12.8],
};

// The rotation puts the edge of the map in the Bering Strait, so that no continent is split.
const projection = geoNaturalEarth1()
  .rotate([-11, 0])
  .scale(177)
  .translate([MAP_WIDTH / 2, 262]);

function readCountries(): Feature[] {
  const json = readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8');
  // world-atlas documents this structure and ships no types.
  const topology = JSON.parse(json) as Topology<{ countries: GeometryCollection }>;
  return feature(topology, topology.objects.countries).features;
}

/** Locale canonicalization converts the numeric ISO 3166-1 `id` to its alpha-2 code. */
function getCountryCode({ id }: Feature): string | undefined {
  return id === undefined ? undefined : new Intl.Locale(`und-${id}`).region;
}

function listPolygons({ geometry }: Feature): Polygon[] {
  if (geometry.type === 'Polygon') return [geometry];
  if (geometry.type !== 'MultiPolygon') return [];
  return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
}

/** The centroid of the largest polygon, which leaves out overseas territories. */
function findMainlandCentroid(countries: Feature[], countryCode: string): Coordinates {
  const [mainland] = countries
    .filter((country) => getCountryCode(country) === countryCode)
    .flatMap(listPolygons)
    .filter(hasValidWinding)
    .sort((first, second) => geoArea(second) - geoArea(first));
  if (!mainland) throw new Error(`No polygon or override for countryCode=${countryCode}`);
  return geoCentroid(mainland);
}

/** Quantization reverses a few tiny islands, which d3-geo then reads as the rest of the globe. */
function hasValidWinding(polygon: Polygon): boolean {
  return geoArea(polygon) < 2 * Math.PI;
}

function projectCountry(countries: Feature[], countryCode: string): { x: number; y: number } {
  const point = projection(
    COORDINATE_OVERRIDES[countryCode] ?? findMainlandCentroid(countries, countryCode),
  );
  if (!point) throw new Error(`The projection has no point for countryCode=${countryCode}`);
  return { x: Number(point[0].toFixed(1)), y: Number((point[1] * VERTICAL_STRETCH).toFixed(1)) };
}

/** Rasterizes the land, since a point-in-polygon test for each dot would take minutes. */
async function createLandTest(countries: Feature[]): Promise<LandTest> {
  const geometries = countries
    .filter(({ id }) => id !== ANTARCTICA_ID)
    .flatMap(listPolygons)
    .filter(hasValidWinding);
  const buildPath = geoPath(projection).digits(1);
  const paths = geometries.map((polygon) => `<path d="${buildPath(polygon) ?? ''}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${MAP_HEIGHT}">
    <g transform="scale(1 ${VERTICAL_STRETCH})">${paths.join('')}</g>
  </svg>`;
  const alphas = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return (x, y) => (alphas[Math.floor(y) * MAP_WIDTH + Math.floor(x)] ?? 0) >= MIN_LAND_ALPHA;
}

/** Samples the land on a hexagonal grid. */
function buildDotGrid(isLand: LandTest, columnSpacing: number): DotGrid {
  const rowSpacing = Number((columnSpacing * Math.sin(Math.PI / 3)).toFixed(1));
  const rows = Array.from({ length: Math.floor(MAP_HEIGHT / rowSpacing) }, (_, rowIndex) => {
    const runs: [number, number][] = [];
    for (let x = ((rowIndex % 2) * columnSpacing) / 2; x < MAP_WIDTH; x += columnSpacing) {
      if (!isLand(x, rowIndex * rowSpacing)) continue;
      const lastRun = runs.at(-1);
      if (lastRun && lastRun[0] + lastRun[1] * columnSpacing === x) lastRun[1] += 1;
      else runs.push([x, 1]);
    }
    return runs;
  });
  return { columnSpacing, rowSpacing, rows };
}

async function generateMap(): Promise<void> {
  const countries = readCountries();
  const isLand = await createLandTest(countries);
  const world = {
    credit: CREDIT,
    width: MAP_WIDTH,
    height: MAP_HEIGHT,
    coarseGrid: buildDotGrid(isLand, COARSE_DOT_SPACING),
    fineGrid: buildDotGrid(isLand, FINE_DOT_SPACING),
    positions: Object.fromEntries(
      Object.keys(countryNames).map((code) => [code, projectCountry(countries, code)]),
    ),
  };
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(world)}\n`);
}

void generateMap();
