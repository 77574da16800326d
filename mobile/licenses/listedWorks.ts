// Works in the app whose license no npm package declares.
import type { ListedWork } from './types';

export const ASSETS: ListedWork[] = [
  { name: 'BlazePose pose models', licenseId: 'Apache-2.0', copyright: 'The MediaPipe Authors' },
  {
    name: 'Orbitron typeface',
    licenseId: 'OFL-1.1',
    copyright: '2018 The Orbitron Project Authors, with Reserved Font Name "Orbitron"',
  },
  { name: 'Poppins typeface', licenseId: 'OFL-1.1', copyright: '2020 The Poppins Project Authors' },
  { name: 'Material Design Icons', licenseId: 'Apache-2.0', copyright: 'Pictogrammers' },
];

const META = 'Meta Platforms, Inc. and affiliates';

/** Linked into the app by the npm packages' Gradle files and podspecs. */
export const NATIVE_LIBRARIES: ListedWork[] = [
  { name: 'Android Image Cropper', licenseId: 'Apache-2.0', copyright: '2016 Arthur Teplitzki' },
  {
    name: 'AndroidX and Material Components',
    licenseId: 'Apache-2.0',
    copyright: 'The Android Open Source Project',
  },
  { name: 'Apache Commons', licenseId: 'Apache-2.0', copyright: 'The Apache Software Foundation' },
  { name: 'Brotli', licenseId: 'MIT', copyright: '2009, 2010, 2013-2016 by the Brotli Authors' },
  {
    name: 'double-conversion',
    licenseId: 'BSD-3-Clause',
    copyright: '2006-2011, the V8 project authors',
  },
  { name: 'fast_float', licenseId: 'MIT', copyright: '2021 The fast_float authors' },
  {
    name: 'fmt',
    licenseId: 'MIT',
    copyright: '2012 - present, Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly, fbjni and SoLoader', licenseId: 'Apache-2.0', copyright: META },
  { name: 'Glide', licenseId: 'BSD-2-Clause', copyright: '2014 Google, Inc.' },
  { name: 'glog', licenseId: 'BSD-3-Clause', copyright: '2008, Google Inc.' },
  { name: 'Hermes and Fresco', licenseId: 'MIT', copyright: META },
  { name: 'Kotlin', licenseId: 'Apache-2.0', copyright: 'JetBrains s.r.o. and contributors' },
  { name: 'libwebp', licenseId: 'BSD-3-Clause', copyright: '2010, Google Inc.' },
  {
    name: 'LiteRT (TensorFlow Lite)',
    licenseId: 'Apache-2.0',
    copyright: 'The TensorFlow Authors',
  },
  { name: 'OkHttp and Okio', licenseId: 'Apache-2.0', copyright: 'Square, Inc.' },
  { name: 'SDWebImage', licenseId: 'MIT', copyright: 'Olivier Poitrey' },
  { name: 'Skia', licenseId: 'BSD-3-Clause', copyright: '2011 Google Inc.' },
  { name: 'Zstandard', licenseId: 'BSD-3-Clause', copyright: META },
];
