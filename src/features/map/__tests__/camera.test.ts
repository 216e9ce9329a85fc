import {
  convertToMapPoint,
  getRenderRegion,
  getVisibleRegion,
  MAX_SCALE,
  needsRender,
  panCamera,
  WORLD_CAMERA,
  zoomCamera,
} from '../camera';
import { MAP_WIDTH, WORLD_REGION } from '../world';

const FRAME_WIDTH_PT = 400;
const ZOOMED_CAMERA = { x: 400, y: 200, scale: 4 };

it('keeps the same map point under the fingers while zooming', () => {
  const touchPt = { x: 300, y: 60 };
  const anchor = convertToMapPoint(WORLD_CAMERA, touchPt, FRAME_WIDTH_PT);

  const camera = zoomCamera(WORLD_CAMERA, 4, anchor);

  expect(convertToMapPoint(camera, touchPt, FRAME_WIDTH_PT)).toEqual(anchor);
});

it('stops zooming in at the maximum scale', () => {
  expect(zoomCamera(ZOOMED_CAMERA, 100, { x: 500, y: 250 }).scale).toBe(MAX_SCALE);
});

it('stops zooming out at the whole world', () => {
  expect(zoomCamera(ZOOMED_CAMERA, 0.01, { x: 410, y: 210 })).toEqual(WORLD_CAMERA);
});

it('stops panning at the edges of the map', () => {
  const { x, y, width } = getVisibleRegion(panCamera(ZOOMED_CAMERA, { x: 5000, y: -5000 }));

  expect([x + width, y]).toEqual([MAP_WIDTH, 0]);
});

it('renders nothing outside the map', () => {
  expect(getRenderRegion(WORLD_CAMERA)).toEqual(WORLD_REGION);
});

it('needs no render after a short pan', () => {
  expect(needsRender(ZOOMED_CAMERA, panCamera(ZOOMED_CAMERA, { x: 30, y: 20 }))).toBe(false);
});

it('needs a render before a pan reaches the end of the rendered region', () => {
  const camera = { ...ZOOMED_CAMERA, x: getRenderRegion(ZOOMED_CAMERA).x + 20 };

  expect(needsRender(ZOOMED_CAMERA, camera)).toBe(true);
});

it.each([2, 8])('needs a render after zooming from scale 4 to %i', (scale) => {
  expect(needsRender(ZOOMED_CAMERA, { ...ZOOMED_CAMERA, scale })).toBe(true);
});
