// The postinstall script: writes the license texts that the app shows under About, Licences.
const { execSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { createPackageNotices, createStandardNotice } = require('./createNotices');
const { ASSETS, NATIVE_LIBRARIES } = require('./listedWorks');

const OUTPUT_PATH = path.join(__dirname, 'notices.json');

// Every direct and indirect dependency: npm cannot tell which of them Metro will bundle.
const queryOutput = execSync('npm query "#@sideon/mobile *"', { maxBuffer: Infinity });

const notices = {
  assets: ASSETS.map(createStandardNotice),
  nativeLibraries: NATIVE_LIBRARIES.map(createStandardNotice),
  packages: createPackageNotices(JSON.parse(queryOutput)),
};
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
