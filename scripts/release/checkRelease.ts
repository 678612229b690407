/** Checks the output of `expo export --source-maps` and `expo prebuild`. */
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

function readTextFile(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function listMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function checkBundles(): void {
  const sourceMapPaths = globSync('dist/_expo/static/js/{ios,android}/*.hbc.map');
  assert.equal(sourceMapPaths.length, 2, 'expected one Hermes bundle per platform');
  for (const sourceMapPath of sourceMapPaths) {
    const { sources }: { sources: string[] } = JSON.parse(readTextFile(sourceMapPath));
    const projectSources = sources.filter((source) => !source.includes('node_modules'));
    assert(projectSources.includes('/App.tsx'), `${sourceMapPath} does not list /App.tsx`);
    assert.deepEqual(
      projectSources.filter((source) => /^\/(dev|tests|benchmarks)\//.test(source)),
      [],
    );
    const otherHealthLibrary = sourceMapPath.includes('ios') ? 'health-connect/' : 'healthkit/';
    assert.deepEqual(
      sources.filter((source) => source.includes(otherHealthLibrary)),
      [],
    );
  }
}

function checkAndroidProject(): void {
  const manifest = readTextFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    listMatches(
      manifest,
      /<uses-permission android:name="android\.permission\.([\w.]+)"(?![^>]*"remove")/g,
    ),
    [
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_ACTIVE_CALORIES_BURNED',
      'health.READ_STEPS',
    ],
  );
  assert.match(manifest, /android:fullBackupContent="@xml\/backup_rules"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifest, /ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.match(
    readTextFile('android/app/src/main/java/app/rotalift/MainActivity.kt'),
    /rotalift:\/\/health/,
  );
}

function checkIosProject(): void {
  const infoPlist = readTextFile('ios/Rotalift/Info.plist');
  assert.deepEqual(listMatches(infoPlist, /<key>NS(\w+)UsageDescription/g), [
    'Camera',
    'HealthShare',
    // App Store Connect refuses an upload without this one, even from an app that only reads.
    'HealthUpdate',
    // expo-dev-client adds this one, and removes it from release builds.
    'LocalNetwork',
    'PhotoLibrary',
  ]);
  assert.doesNotMatch(infoPlist, /<string>(audio|remote-notification)<\/string>/);
  const entitlements = readTextFile('ios/Rotalift/Rotalift.entitlements');
  assert.match(entitlements, /<key>com\.apple\.developer\.healthkit</);
  assert.doesNotMatch(entitlements, /aps-environment|background-delivery/);
}

checkBundles();
checkAndroidProject();
checkIosProject();
console.log('The release bundles and native projects are as expected.');
