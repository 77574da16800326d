// The postinstall script: writes the license texts that the app shows under About, Licences.
import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createPackageNotices, createStandardNotice } from './createNotices';
import { ASSETS, NATIVE_LIBRARIES } from './listedWorks';

const OUTPUT_PATH = path.join(__dirname, 'notices.json');

// Every direct and indirect dependency: npm cannot tell which of them Metro will bundle.
const queryOutput = execSync('npm query "#@sideon/mobile *"', {
  encoding: 'utf8',
  maxBuffer: Infinity,
});

const notices = {
  assets: ASSETS.map(createStandardNotice),
  nativeLibraries: NATIVE_LIBRARIES.map(createStandardNotice),
  packages: createPackageNotices(JSON.parse(queryOutput)),
};
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
