import { expect, it } from 'vitest';
import { isKeystroke, parseCoordinateFields } from './coordinate-fields';

it('combines one angle from each field', async () => {
  const texts = { lat: '46,5', lon: "8°30'W" };
  expect(await parseCoordinateFields(texts, null)).toMatchObject({ texts, position: { lat: 46.5, lon: -8.5 } });
});

it.each([
  { lat: '46.5, 8.5', lon: '3' },
  { lat: 'invalid', lon: '46.5, 8.5' },
])('fills both fields from the pair in %j', async (texts) => {
  const fields = await parseCoordinateFields(texts, null);
  expect(fields).toEqual({
    texts: { lat: '46.5', lon: '8.5' },
    errorCodes: {},
    position: { lat: 46.5, lon: 8.5 },
    typingAxis: null,
  });
});

it('leaves a pair in its field while it is being typed', async () => {
  const texts = { lat: '46.5, 8', lon: '' };
  expect(await parseCoordinateFields(texts, 'lat')).toMatchObject({ texts, position: { lat: 46.5, lon: 8 } });
});

it('reports an error at its own field', async () => {
  const { errorCodes, position } = await parseCoordinateFields({ lat: '46.5', lon: '181' }, null);
  expect({ errorCodes, position }).toEqual({ errorCodes: { lon: 'lonOutOfRange' }, position: null });
});

it('has neither a position nor an error while a field is empty', async () => {
  const { errorCodes, position } = await parseCoordinateFields({ lat: '46.5', lon: ' ' }, null);
  expect({ errorCodes, position }).toEqual({ errorCodes: {}, position: null });
});

it.each([
  ['46.', '46.5', true],
  ['46.5', '46,.5', true],
  ['46.5', '4.5', true],
  ['46.5', '-', true],
  ['', '46.5, 8.5', false],
  ['46.55842', '46.5, 8.5', false],
])('classifies the edit from %j to %j as a keystroke: %s', (previousText, text, expected) => {
  expect(isKeystroke(previousText, text)).toBe(expected);
});

it('gives both readings of a UTM reference whose S can be a band or the hemisphere', async () => {
  const { position, southernPosition } = await parseCoordinateFields({ lat: '18S 640000 4350000', lon: '' }, null);
  expect([position.lat, southernPosition.lat]).toEqual([expect.closeTo(39.3, 1), expect.closeTo(-51, 1)]);
});

it.each(['56S 334000 6252000', '32T 461634 5149725'])('gives one reading of %s', async (text) => {
  expect((await parseCoordinateFields({ lat: text, lon: '' }, null)).southernPosition).toBeUndefined();
});
