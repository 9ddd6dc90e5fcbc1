// Generates the native projects in a temporary directory and checks their privacy settings.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'sunlap-prebuild-'));

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function generateNativeProjects() {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

function checkAndroid() {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const permissions = manifest
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/android:name="([^"]+)"/)[1]);

  assert.deepEqual(permissions, ['android.permission.INTERNET']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:usesCleartextTraffic="true"/);
  assert.match(
    readProjectFile('android/app/src/main/java/app/sunlap/MainApplication.kt'),
    /setOkHttpClientFactory/,
  );
}

function checkIos() {
  const infoPlist = readProjectFile('ios/Sunlap/Info.plist');

  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/);
  // NSAllowsLocalNetworking makes iOS ignore NSAllowsArbitraryLoads.
  assert.doesNotMatch(infoPlist, /NSAllowsLocalNetworking|UsageDescription/);
  assert.match(readProjectFile('ios/Sunlap/AppDelegate.swift'), /URLCache\.shared = /);
}

try {
  generateNativeProjects();
  checkAndroid();
  checkIos();
  console.log(
    'The native projects have the expected permissions, backup, cleartext and cache settings.',
  );
} finally {
  rmSync(projectDirectory, { recursive: true });
}
