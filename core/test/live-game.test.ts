import fc from 'fast-check';
import { expect, test } from 'vitest';
import fromPhone from '../../watch/fixtures/from-phone.json';
import fromWatch from '../../watch/fixtures/from-watch.json';
import { phoneMessageSchema, watchMessageSchema } from '../src/api/watch';
import { finishOf, mergeTaps, tally } from '../src/rules/live-game';

const messages = fromWatch.map((message) => watchMessageSchema.parse(message));
const FINAL = { scores: { A: 5, B: 3 }, points: 5, assists: 1, rebounds: 2 };

test('the fixtures fit the schemas whole, with no null for a property list to choke on', () => {
  expect(messages).toEqual(fromWatch);
  expect(fromPhone.map((message) => phoneMessageSchema.parse(message))).toEqual(fromPhone);
  expect(JSON.stringify([fromPhone, fromWatch])).not.toContain('null');
});

test('an undo takes back exactly the tap it names', () => {
  expect(messages.map(({ taps }) => tally(taps).scores.B)).toEqual([0, 4, 3, 3]);
  expect(messages.map(({ taps }) => finishOf(taps) !== undefined)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('dropped, repeated, late and reordered messages give one score', () => {
  const noise = fc.array(fc.constantFrom(...messages));
  const property = fc.property(noise, noise, (before, after) => {
    const arrivals = [...before, messages.at(-1)!, ...after];
    expect(tally(arrivals.reduce((log, { taps }) => mergeTaps(log, taps), []))).toEqual(FINAL);
  });
  fc.assert(property, { seed: 10 });
});

test('taps give the same score in any order, an undo before its target included', () => {
  const { taps } = messages.at(-1)!;
  const shuffled = fc.shuffledSubarray(taps, { minLength: taps.length });
  fc.assert(
    fc.property(shuffled, (order) => void expect(tally([...order, ...order])).toEqual(FINAL)),
    { seed: 10 },
  );
});

test('a wild heart rate is dropped and its game kept', () => {
  expect(watchMessageSchema.parse({ ...fromWatch[0], workout: { heartRate: 900 } })).toEqual(
    fromWatch[0],
  );
});
