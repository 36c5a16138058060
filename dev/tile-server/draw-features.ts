import { createRequire } from 'node:module';
import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { toLatLon } from '@tarnway/core/geo/coordinate';
import { SAMPLE_PLACES, SAMPLE_TRAILS, type SamplePlace, type SampleTrail } from '../terrain/sample-trails';
import { projectToPixel, type TileFrame } from './tile-frame';
import type { TileStyle } from './tile-styles';

const MIN_PATH_ZOOM = 11;
const MIN_LABEL_ZOOM = 12;
const FONT_FAMILY = 'MapLabel';
const LABEL_COLORS = { peak: '#4A4036', village: '#2A2A2A', lake: '#1F6485', forest: '#3B6E45' };

type PathStyle = NonNullable<TileStyle['paths']>;

const fontPath = '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf';
GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(fontPath), FONT_FAMILY);

function strokePath(context: SKRSContext2D, strokeStyle: string, lineWidth: number, dashPattern: number[] = []): void {
  Object.assign(context, { strokeStyle, lineWidth, lineJoin: 'round' });
  context.setLineDash(dashPattern);
  context.stroke();
}

function drawTrail(context: SKRSContext2D, frame: TileFrame, trail: SampleTrail, style: PathStyle): void {
  context.beginPath();
  for (const coordinate of trail.geometry) context.lineTo(...projectToPixel(frame, toLatLon(coordinate)));
  if (trail.type === 'bike') {
    strokePath(context, '#A8977A', 3.6);
    strokePath(context, style.roadColor, 2.2);
  } else {
    strokePath(context, style.trailColor, style.trailWidth, style.isTrailDashed ? [4, 3] : []);
  }
}

function drawText(context: SKRSContext2D, text: string, fontSize: number, x: number, y: number): void {
  Object.assign(context, {
    font: `${fontSize}px ${FONT_FAMILY}`,
    textAlign: 'center',
    strokeStyle: '#FFFFFFCC',
    lineWidth: 3,
  });
  context.setLineDash([]);
  context.strokeText(text, x, y);
  context.fillText(text, x, y);
}

function drawPlace(context: SKRSContext2D, frame: TileFrame, place: SamplePlace): void {
  const [x, y] = projectToPixel(frame, place);
  context.fillStyle = LABEL_COLORS[place.kind];
  if (place.kind !== 'peak') return drawText(context, place.name, 11, x, y + 4);
  context.beginPath();
  context.moveTo(x, y - 5);
  context.lineTo(x + 5, y + 3);
  context.lineTo(x - 5, y + 3);
  context.fill();
  drawText(context, place.name, 11, x, y - 10);
  if (frame.z > MIN_LABEL_ZOOM) drawText(context, String(Math.round(place.ele)), 10, x, y + 15);
}

/** Draws the sample trails and place names. Each tile draws them whole and clips them, so they have no seams. */
export function drawFeatures(context: SKRSContext2D, frame: TileFrame, style: PathStyle): void {
  if (frame.z >= MIN_PATH_ZOOM) SAMPLE_TRAILS.forEach((trail) => drawTrail(context, frame, trail, style));
  if (frame.z >= MIN_LABEL_ZOOM) SAMPLE_PLACES.forEach((place) => drawPlace(context, frame, place));
}
