import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  balance,
  everyone,
  fill,
  formatOf,
  type Lineup,
  resize,
  rotate,
  standings,
  STAYS,
  tap,
  withPresent,
} from '../src/rules/rotation';

const SEEDED = { seed: 20270106, numRuns: 150 };
const sizes = fc.integer({ min: 1, max: 5 });
const winners = fc.constantFrom('A' as const, 'B' as const);
const ids = (count: number) => Array.from({ length: count }, (_, index) => `p${index}`);
const start = (count: number, size: number) => fill({ A: [], B: [], line: ids(count) }, size);
const onCourt = ({ A, B }: Lineup) => [...A, ...B];

describe('the rotation', () => {
  const person = fc.integer({ min: 0, max: 19 }).map((index) => `p${index}`);
  const move = fc.oneof(
    fc.record({ kind: fc.constant('game'), winner: winners, stay: fc.constantFrom(...STAYS) }),
    fc.record({ kind: fc.constantFrom('tap', 'door'), id: person }),
    fc.record({ kind: fc.constant('resize'), size: sizes }),
    fc.record({ kind: fc.constant('balance') }),
  );

  test('whatever the keeper does, everyone here is in exactly one place', () => {
    const property = fc.property(sizes, fc.array(move, { size: 'medium' }), (firstSize, moves) => {
      let [size, here, lineup] = [firstSize, ids(12), start(12, firstSize)];
      for (const step of moves) {
        if (step.kind === 'game') lineup = rotate(lineup, size, step.winner, step.stay);
        else if (step.kind === 'resize') lineup = resize(lineup, (size = step.size));
        else if (step.kind === 'balance') lineup = balance(lineup, size, (id) => id.charCodeAt(1));
        else if (step.kind === 'door') {
          here = here.includes(step.id) ? here.filter((id) => id !== step.id) : [...here, step.id];
          lineup = withPresent(lineup, here);
        } else if (here.includes(step.id)) lineup = tap(lineup, size, step.id);
        expect(everyone(lineup).sort()).toEqual([...here].sort());
        expect(Math.max(lineup.A.length, lineup.B.length)).toBeLessThanOrEqual(size);
      }
    });
    fc.assert(property, SEEDED);
  });

  test('winners stay, whoever has waited longest plays next, and nobody is skipped', () => {
    const spare = fc.integer({ min: 0, max: 12 });
    const results = fc.array(winners, { size: 'medium' });
    const property = fc.property(sizes, spare, results, (size, extra, games) => {
      let lineup = start(2 * size + extra, size);
      const waited = new Map(everyone(lineup).map((id) => [id, 0]));
      for (const winner of games) {
        for (const id of everyone(lineup))
          waited.set(id, lineup.line.includes(id) ? waited.get(id)! + 1 : 0);
        const next = rotate(lineup, size, winner, 'winners');
        const cameOn = next[winner === 'A' ? 'B' : 'A'];
        const waits = (group: string[]) => group.map((id) => waited.get(id)!);
        expect(next[winner]).toEqual(lineup[winner]);
        expect(cameOn).toHaveLength(size);
        expect(Math.min(...waits(cameOn))).toBeGreaterThanOrEqual(Math.max(0, ...waits(next.line)));
        expect(Math.max(...waited.values())).toBeLessThanOrEqual(Math.ceil(extra / size));
        lineup = next;
      }
    });
    fc.assert(property, SEEDED);
  });

  test('with a short line, a side that keeps losing takes turns at sitting', () => {
    let lineup: Lineup = { A: ['w1', 'w2', 'w3'], B: ['a', 'b', 'c'], line: ['d'] };
    const sat = [1, 2, 3, 4].map(() => (lineup = rotate(lineup, 3, 'A', 'winners')).line[0]);
    expect(sat).toEqual(['c', 'b', 'a', 'd']);
  });

  test('the keeper can overrule who stays', () => {
    const lineup = { A: ['a'], B: ['b'], line: ['c', 'd'] };
    expect(STAYS.map((stay) => everyone(rotate(lineup, 1, 'A', stay)).join(''))).toEqual([
      'acdb',
      'cbda',
      'abcd',
      'cdab',
    ]);
  });
});

test('balancing finds the closest sides without jumping the line', () => {
  const reps = fc.array(fc.integer({ min: 0, max: 2000 }), { minLength: 12, maxLength: 12 });
  const property = fc.property(sizes, reps, (size, rep) => {
    const repOf = (id: string) => rep[Number(id.slice(1))];
    const sum = (side: string[]) => side.reduce((total, id) => total + repOf(id), 0);
    const lineup = balance({ A: [], B: [], line: ids(12) }, size, repOf);
    const playing = ids(2 * size);
    const gaps = Array.from({ length: 2 ** playing.length }, (_, mask) =>
      playing.filter((_id, bit) => mask & (1 << bit)),
    )
      .filter((side) => side.length === size)
      .map((side) => Math.abs(2 * sum(side) - sum(playing)));
    expect(onCourt(lineup).sort()).toEqual(playing);
    expect(lineup.A).toHaveLength(size);
    expect(Math.abs(sum(lineup.A) - sum(lineup.B))).toBe(Math.min(...gaps));
  });
  fc.assert(property, SEEDED);
});

test('sides that fit no fixed format make a pickup game', () => {
  const format = (a: number, b: number) => formatOf({ A: ids(a), B: ids(b), line: [] });
  expect([format(1, 1), format(3, 3), format(5, 5), format(4, 4), format(3, 2)]).toEqual([
    '1v1',
    '3v3',
    '5v5',
    'pickup',
    'pickup',
  ]);
});

test('the table goes by wins, then fewest losses, then margin', () => {
  const game = (A: string, B: string, loserScore: number) => ({
    sides: { A: [A], B: [B] },
    scores: { A: 11, B: loserScore },
  });
  expect(standings([game('a', 'b', 9), game('b', 'c', 0), game('d', 'c', 5)])).toEqual([
    { id: 'd', wins: 1, losses: 0, margin: 6 },
    { id: 'a', wins: 1, losses: 0, margin: 2 },
    { id: 'b', wins: 1, losses: 1, margin: 9 },
    { id: 'c', wins: 0, losses: 2, margin: -17 },
  ]);
});
