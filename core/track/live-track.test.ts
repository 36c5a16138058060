import { sum } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { generateWindingPoints, toPosition } from '../../dev/testing/route-fixtures';
import { createPoint } from '../../dev/testing/track-records';
import { EMPTY_LIVE_TRACK, extendLiveTrack } from './live-track';

describe('a track of 50,000 points', () => {
  const points = generateWindingPoints(50_000).map((point, timeS) =>
    createPoint(timeS, 0, { ...toPosition(point), ele: point[2] }),
  );
  const track = points.reduce(extendLiveTrack, EMPTY_LIVE_TRACK);

  it('has lines of bounded size', () => {
    expect(track.tail.length).toBeLessThanOrEqual(100);
    expect(track.history.flat().length).toBeLessThanOrEqual(3000);
  });

  it('is one connected line from the first point', () => {
    const starts = [...track.history, track.tail].map((line) => line[0]);
    expect(starts).toEqual([[points[0].lon, points[0].lat], ...track.history.map((line) => line.at(-1))]);
  });

  it('has a bounded profile over its whole distance', () => {
    expect(track.elevationSeries.length).toBeLessThanOrEqual(200);
    expect(track.elevationSeries.at(-1)?.[0]).toBeGreaterThan(0.98 * track.distanceM);
  });

  it('changes as few coordinates over its last 10,000 points as over its first', () => {
    let previous = EMPTY_LIVE_TRACK;
    const changedCounts = points.map((point) => {
      const next = extendLiveTrack(previous, point);
      const changedLines = next.history.filter((line, index) => line !== previous.history[index]);
      previous = next;
      return next.tail.length + changedLines.flat().length;
    });
    expect(sum(changedCounts.slice(-10_000)) / sum(changedCounts.slice(0, 10_000))).toBeLessThan(1.05);
  });

  it('changes its history once in 99 further points', () => {
    let extendedTrack = track;
    const histories = points
      .slice(-100, -1)
      .reverse()
      .map((point) => (extendedTrack = extendLiveTrack(extendedTrack, point)).history);
    expect(new Set([track.history, ...histories]).size).toBe(2);
  });
});

it('keeps the identity of its tail while the position is held', () => {
  const track = extendLiveTrack(EMPTY_LIVE_TRACK, createPoint(0, 0));
  expect(extendLiveTrack(track, createPoint(1, 0)).tail).toBe(track.tail);
});

it('draws no line across a pause', () => {
  const points = [0, 10, 1000, 1010].map((northM, index) =>
    createPoint(index, northM, { segmentIndex: index < 2 ? 0 : 1 }),
  );
  const { history, tail } = points.reduce(extendLiveTrack, EMPTY_LIVE_TRACK);
  expect([...history, tail].map((line) => line.length)).toEqual([2, 2]);
});

it('leaves out a segment of one point', () => {
  const points = [createPoint(0, 10_000), createPoint(1, 0, { segmentIndex: 1 })];
  expect(points.reduce(extendLiveTrack, EMPTY_LIVE_TRACK).history).toEqual([]);
});
