import notices from '../../../licenses/notices.json';

export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  licenseId: string;
  text: string;
}

export const LICENSE_SECTIONS: { title: string; data: LicenseNotice[] }[] = [
  { title: 'Models, fonts and icons', data: notices.assets },
  { title: 'Libraries', data: notices.nativeLibraries },
  { title: 'Packages and build tools', data: notices.packages },
];
