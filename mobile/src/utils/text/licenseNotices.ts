import notices from '../../../licenses/notices.json';
import type { LicenseNotice } from '../../../licenses/types';

export const LICENSE_SECTIONS: { title: string; data: LicenseNotice[] }[] = [
  { title: 'Models, fonts and icons', data: notices.assets },
  { title: 'Libraries', data: notices.nativeLibraries },
  { title: 'Packages and build tools', data: notices.packages },
];
