// Swift cannot be compiled without a Mac. This checks what can be checked from its text.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as schemas from '@pickup/core/api/watch';
import { expect, test } from 'vitest';

const fromCache = createRequire(new URL('../.cache/swift/', import.meta.url));
const parser = new (fromCache('tree-sitter'))();
parser.setLanguage(fromCache('tree-sitter-swift'));

const read = (name: string) => readFileSync(`watch/app/${name}`, 'utf8');
const parse = (source: string) => parser.parse(source).rootNode;

test.each(readdirSync('watch/app').filter((name) => name.endsWith('.swift')))(
  '%s parses',
  (name) => {
    expect(
      parse(read(name))
        .descendantsOfType('ERROR')
        .map((node) => node.text),
    ).toEqual([]);
    expect(parse(read(name)).hasError).toBe(false);
    expect(parse(read(name).replace(/}\s*$/, '')).hasError).toBe(true);
  },
);

test('the Swift messages have exactly the keys of the schemas', () => {
  const keysOf = (...objects) =>
    [...new Set(objects.flatMap((object) => Object.keys(object.shape)))].sort();
  const structs = parse(read('Messages.swift'))
    .descendantsOfType('class_declaration')
    .map((node) => [
      node.childForFieldName('name').text,
      node
        .descendantsOfType('property_declaration')
        .map((field) => field.childForFieldName('name').text)
        .sort(),
    ]);
  expect(Object.fromEntries(structs)).toEqual({
    Tap: keysOf(...schemas.tapSchema.options),
    Workout: keysOf(schemas.workoutSchema),
    WatchGame: keysOf(schemas.watchGameSchema),
    PhoneMessage: keysOf(schemas.phoneMessageSchema),
    WatchMessage: keysOf(schemas.watchMessageSchema),
  });
});

test('the Expo config holds the watch target, its entitlement and its permission texts', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', APPLE_TEAM_ID: 'SAMPLETEAM' };
  const config = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      cwd: 'mobile',
      env,
      encoding: 'utf8',
    }),
  );
  expect(config.extra.eas.build.experimental.ios.appExtensions).toMatchObject([
    { targetName: 'PickupWatch', entitlements: { 'com.apple.developer.healthkit': true } },
  ]);
  for (const key of ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription']) {
    expect(read('Info.plist')).toMatch(
      new RegExp(`<key>${key}</key>\\s*<string>Pickup .+</string>`),
    );
  }
  expect(read('Info.plist')).toContain('workout-processing');
});
