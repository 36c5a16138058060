import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fillUrlTemplate, findUrlTemplateProblem, isOnDomain, normalizeUrlTemplate } from './url-template';

it('fills placeholders in any order', () => {
  expect(fillUrlTemplate('https://example.com/{z}/{y}/{x}', { z: 1, x: 2, y: 3 })).toBe('https://example.com/1/3/2');
});

it.each([
  ' https://a.example.com/{z}/{x}/{y}.png\n',
  'a.example.com/{Z}/{X}/{Y}.png',
  'HTTPS://{s}.example.com/{z}/{x}/{y}{r}.png',
  'https://{switch:a,b,c}.example.com/{zoom}/{x}/{y}.png',
  'https://a.example.com/${z}/${x}/${y}.png',
  'https://a.example.com/%7Bz%7D/%7Bx%7D/%7By%7D.png',
  'https://a.example.com/{TileMatrix}/{TileCol}/{TileRow}.png',
])('normalizes %j', (text) => {
  expect(normalizeUrlTemplate(text)).toBe('https://a.example.com/{z}/{x}/{y}.png');
});

it.each([
  [null, 'https://example.com:8443/tile?z={z}&x={x}&y={y}&key=abc'],
  ['notHttps', 'http://example.com/{z}/{x}/{y}'],
  ['notHttps', 'file:///tiles/{z}/{x}/{y}'],
  ['malformed', 'https://'],
  ['malformed', 'https://user@example.com/{z}/{x}/{y}'],
  ['missingPlaceholder', 'https://example.com/12/2142/1448.png'],
  ['unknownPlaceholder', 'https://example.com/{z}/{x}/{y}?key={apikey}'],
  ['unknownPlaceholder', 'https://example.com/{z}/{x}/{-y}'],
  ['tooLong', `https://example.com/{z}/{x}/{y}?${'a'.repeat(2000)}`],
])('finds the problem %s', (expectedProblem, urlTemplate) => {
  expect(findUrlTemplateProblem(urlTemplate)).toBe(expectedProblem);
});

it.each([
  ['https://B.Tile.Example.org.:443/{z}/{x}/{y}', true],
  ['https://example.org/{z}/{x}/{y}', true],
  ['https://another-example.org/{z}/{x}/{y}', false],
  ['https://example.com/example.org/{z}/{x}/{y}', false],
])('isOnDomain of %s is %s', (urlTemplate, isExpected) => {
  expect(isOnDomain(urlTemplate, ['example.org'])).toBe(isExpected);
});

it('reads the same host as a URL parser from every template that it accepts', () => {
  const noiseArbitrary = fc.string({ unit: fc.constantFrom(...'a.@:/\\#?% {}'), maxLength: 4 });
  const property = fc.property(noiseArbitrary, noiseArbitrary, (prefix, suffix) => {
    const urlTemplate = normalizeUrlTemplate(`${prefix}example.org${suffix}/{z}/{x}/{y}`);
    fc.pre(findUrlTemplateProblem(urlTemplate) === null);
    expect(isOnDomain(urlTemplate, ['example.org'])).toBe(/(^|\.)example\.org\.?$/.test(new URL(urlTemplate).hostname));
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
