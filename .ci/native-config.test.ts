import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { EXPO_ENV, MOBILE } from '../scripts/steps.js';

// This runs the config plugins. It cannot show what libraries add to the manifest during a native build.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: MOBILE,
    env: { ...process.env, ...EXPO_ENV },
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;

it('asks iOS for exactly what the app uses, each with a reason of our own', () => {
  const asked = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const reason = expect.stringMatching(/^Pickup /);
  expect(Object.fromEntries(asked)).toEqual({
    NSCameraUsageDescription: reason,
    NSLocationWhenInUseUsageDescription: reason,
    NSMicrophoneUsageDescription: reason,
    NSPhotoLibraryUsageDescription: reason,
  });
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

it('asks Android for exactly what the app uses', () => {
  const listed: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const asked = listed
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(asked.sort()).toEqual(
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  );
});

it('declares fitness, contact, location, usage and diagnostics, and no tracking', () => {
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = config.ios.privacyManifests;
  expect(NSPrivacyTracking).toBe(false);
  for (const kind of [
    'Fitness',
    'EmailAddress',
    'PreciseLocation',
    'ProductInteraction',
    'CrashData',
  ]) {
    expect(NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    );
  }
});
