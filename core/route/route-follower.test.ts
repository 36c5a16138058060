import { describe, expect, it } from 'vitest';
import { createFixNoise } from '../../dev/gps/fix-noise';
import { buildLocalIndex, createFix, samplePositions, toPosition } from '../../dev/testing/route-fixtures';
import { createFollowerState, followRoute } from './route-follower';

const STRAIGHT = [
  [0, 0],
  [0, 1000],
];
const OUT_AND_BACK = [
  [0, 0],
  [0, 1000],
  [0, 0],
];
const SQUARE = [
  [0, 0],
  [0, 200],
  [200, 200],
  [200, 0],
  [0, 0],
];

function createFollower(...segments) {
  const index = buildLocalIndex(...segments);
  let timeMs = 0;
  const follower = {
    index,
    state: createFollowerState(index),
    target: null,
    alertTypes: [],
    getRemainingM: () => index.lengthM - follower.state.position.distanceAlongM,
    applyFix(fix) {
      const { alerts, ...result } = followRoute(index, follower.state, { ...fix, timeMs: (timeMs += 1000) }, 50);
      Object.assign(follower, result);
      follower.alertTypes.push(...alerts.map((alert) => alert.type));
    },
    walkPath(points) {
      for (const position of samplePositions(buildLocalIndex(points), 1.25)) follower.applyFix(createFix(position, 0));
    },
  };
  return follower;
}

function measureMaxErrorM(points) {
  const follower = createFollower(points);
  const addNoise = createFixNoise(1);
  const errorsM = samplePositions(follower.index, 1.25).map((position) => {
    follower.applyFix(addNoise(createFix(position, 0)));
    return Math.abs(follower.state.position.distanceAlongM - position.distanceAlongM);
  });
  // The noise has single outliers of 150 m, whose effect must end at the next fix.
  return Math.max(...errorsM.slice(1).map((errorM, index) => Math.min(errorM, errorsM[index])));
}

describe('progress', () => {
  it('has the whole loop remaining when the user starts nearer to its end', () => {
    const follower = createFollower([
      [0, 0],
      [0, 437.25],
      [437.25, 437.25],
      [437.25, 0],
      [8, 0],
    ]);
    follower.applyFix(createFix(toPosition([7, 0]), 0));
    expect(follower.getRemainingM()).toBeCloseTo(1741, 0);
  });

  it('matches the return leg at the first fix if its course points home', () => {
    const follower = createFollower(OUT_AND_BACK);
    follower.applyFix(createFix(toPosition([0, 400]), 0, { courseDeg: 180, speedMps: 1.2 }));
    expect(follower.getRemainingM()).toBeCloseTo(400, 0);
  });

  it('matches the return leg after 15 m toward home if fixes have no course', () => {
    const follower = createFollower(OUT_AND_BACK);
    follower.walkPath([
      [0, 415],
      [0, 400],
    ]);
    expect(follower.getRemainingM()).toBeCloseTo(400, 0);
  });

  it('has 7.5 km remaining on a 10 km loop that is left at 2 km and rejoined at 2.5 km', () => {
    const follower = createFollower([
      [0, 0],
      [0, 3000],
      [2000, 3000],
      [2000, 0],
      [0, 0],
    ]);
    follower.walkPath([
      [0, 0],
      [0, 2000],
      [-200, 2000],
      [-200, 2500],
      [0, 2500],
    ]);
    expect(follower.getRemainingM()).toBeCloseTo(7500, -1);
  });

  it.each([
    [
      'a figure of eight',
      [
        [0, 0],
        [400, 400],
        [400, 0],
        [0, 400],
        [0, 0],
      ],
    ],
    ['an out-and-back route', OUT_AND_BACK],
    ['18 identical laps', Array(18).fill(SQUARE).flat()],
    ['switchbacks 15 m apart', Array.from({ length: 12 }, (_, index) => [(index % 2) * 150, index * 7.5])],
  ])('never jumps on %s with noisy fixes', (_name, points) => {
    expect(measureMaxErrorM(points)).toBeLessThan(45);
  });

  it('stays on the outward leg during an hour of rest', () => {
    const follower = createFollower(OUT_AND_BACK);
    const addNoise = createFixNoise(4);
    follower.walkPath([
      [0, 0],
      [0, 600],
    ]);
    for (let timeS = 0; timeS < 3600; timeS++) follower.applyFix(addNoise(createFix(toPosition([0, 600]), 0)));
    expect(Math.abs(follower.getRemainingM() - 1400)).toBeLessThan(15);
  });

  it('stays on the outward leg when the user steps back 25 m', () => {
    const follower = createFollower(OUT_AND_BACK);
    follower.walkPath([
      [0, 0],
      [0, 500],
      [0, 475],
    ]);
    expect(follower.getRemainingM()).toBeCloseTo(1525, 0);
  });

  it('stays on the outward leg when the user walks out along the return leg, 40 m beside it', () => {
    const follower = createFollower([
      [0, 0],
      [0, 1000],
      [40, 1000],
      [40, 0],
    ]);
    follower.walkPath([
      [0, 0],
      [40, 100],
      [40, 700],
    ]);
    expect(follower.getRemainingM()).toBeCloseTo(1340, 0);
  });

  it('changes to the return leg when the user turns around early', () => {
    const follower = createFollower(OUT_AND_BACK);
    follower.walkPath([
      [0, 0],
      [0, 600],
      [0, 500],
    ]);
    expect(follower.getRemainingM()).toBeCloseTo(500, 0);
    expect(follower.state.isMovingBackward).toBe(false);
  });

  it.each([
    [
      'a one-way route',
      STRAIGHT,
      [
        [0, 1000],
        [0, 850],
      ],
    ],
    [
      'a loop',
      SQUARE,
      [
        [0, 0],
        [190, 0],
      ],
    ],
  ])('detects that %s is walked backward, with no alert', (_name, points, path) => {
    const follower = createFollower(points);
    follower.walkPath(path);
    expect(follower.state.isMovingBackward).toBe(true);
    expect(follower.alertTypes).toEqual([]);
  });

  it('detects that tight switchbacks are walked backward', () => {
    const points = Array.from({ length: 30 }, (_, index) => [(index % 2) * 60, index * 12]);
    const follower = createFollower(points);
    follower.walkPath(points.slice(-11).reverse());
    expect(follower.state.isMovingBackward).toBe(true);
  });
});

describe('a start at the end of long, tight switchbacks', () => {
  const points = Array.from({ length: 24 }, (_, index) => [(index % 2) * 150, index * 7.5]);

  it('counts as walking backward within the first leg', () => {
    const follower = createFollower(points);
    follower.walkPath(points.slice(-2).reverse());
    expect(follower.state.isMovingBackward).toBe(true);
  });

  it('gives no arrival where a lower bend passes the end', () => {
    const follower = createFollower(points);
    follower.walkPath(points.toReversed());
    expect(follower.alertTypes).toEqual([]);
  });

  it('still gives an arrival after a walk to the start and back', () => {
    const follower = createFollower(points);
    follower.walkPath([...points.toReversed(), ...points]);
    expect(follower.alertTypes).toEqual(['arrival']);
  });
});

describe('arrival', () => {
  it('does not alert on the way to the start along the last 150 m of a loop', () => {
    const follower = createFollower(SQUARE);
    follower.walkPath([
      [150, 0],
      [0, 0],
    ]);
    expect(follower.alertTypes).toEqual([]);
  });

  it('does not alert when the user returns to the start after 150 m', () => {
    const follower = createFollower(OUT_AND_BACK);
    follower.walkPath([
      [0, 0],
      [0, 150],
      [0, 0],
    ]);
    expect(follower.alertTypes).toEqual([]);
  });

  it('alerts once, at the end of a loop', () => {
    const follower = createFollower(SQUARE);
    follower.walkPath(SQUARE.slice(0, -1));
    expect(follower.alertTypes).toEqual([]);
    follower.walkPath([
      [200, 0],
      [0, 0],
    ]);
    expect(follower.alertTypes).toEqual(['arrival']);
  });

  it('raises no off-route alert on the way on from the end', () => {
    const follower = createFollower(STRAIGHT);
    follower.walkPath([
      [0, 0],
      [0, 1000],
      [300, 1000],
    ]);
    expect(follower.alertTypes).toEqual(['arrival']);
  });

  it('raises no off-route alert when the way on from a loop passes its start', () => {
    const follower = createFollower(SQUARE);
    follower.walkPath([...SQUARE, [0, 90], [-300, 90]]);
    expect(follower.alertTypes).toEqual(['arrival']);
  });
});

describe('a gap between segments', () => {
  const SECOND_SEGMENT = [
    [400, 1000],
    [400, 2000],
  ];

  it('points to the start of the next segment, although the previous one is nearer', () => {
    const follower = createFollower(STRAIGHT, SECOND_SEGMENT);
    follower.walkPath([...STRAIGHT, [100, 1000]]);
    expect(follower.target).toMatchObject({
      reason: 'gap',
      distanceM: expect.closeTo(300, 0),
      bearingDeg: expect.closeTo(90, 0),
    });
  });

  it('alerts only once while the user crosses it', () => {
    const follower = createFollower(STRAIGHT, SECOND_SEGMENT);
    follower.walkPath([...STRAIGHT, [400, 1000], [400, 1100]]);
    expect(follower.alertTypes).toEqual(['offRoute', 'onRoute']);
    expect(follower.target).toBeNull();
  });

  it('repeats the alert if the user walks away from the next segment', () => {
    const follower = createFollower(STRAIGHT, SECOND_SEGMENT);
    follower.walkPath([...STRAIGHT, [-150, 1000]]);
    expect(follower.alertTypes).toEqual(['offRoute', 'offRoute']);
  });
});
