import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPackageNotices } from './createNotices';

let rootDirectory: string;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'sideon-licenses-'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function createPackage(contentsByFileName: Record<string, string>) {
  const realpath = mkdtempSync(path.join(rootDirectory, 'package-'));
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    writeFileSync(path.join(realpath, fileName), content);
  }
  return { name: 'example', license: 'MIT', realpath };
}

test('a notice holds every license file of its package and no other file', () => {
  const manifest = createPackage({ 'LICENSE.md': 'Terms', NOTICE: 'Credit', 'README.md': 'Usage' });

  expect(createPackageNotices([manifest])).toEqual([
    { name: 'example', licenseId: 'MIT', text: 'Terms\n\nCredit' },
  ]);
});

test('versions of one package share a notice that holds each distinct text once', () => {
  const versions = ['2020', '2020', '2024'].map((year) => createPackage({ LICENSE: year }));

  expect(createPackageNotices(versions)).toMatchObject([{ text: '2020\n\n2024' }]);
});

test('a package without a license file gets the standard text without its placeholder', () => {
  const [{ text }] = createPackageNotices([createPackage({})]);

  expect(text).toMatch(/^Copyright the authors of example\s+MIT License\s+Permission is hereby/);
});

test('a package with no license file and an unknown identifier is an error', () => {
  const manifest = { ...createPackage({}), license: 'UNLICENSED' };

  expect(() => createPackageNotices([manifest])).toThrow('"UNLICENSED" is not an SPDX identifier');
});

test('a private package has no notice', () => {
  expect(createPackageNotices([{ ...createPackage({}), private: true }])).toEqual([]);
});
