export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  licenseId: string;
  text: string;
}

export interface ListedWork extends Omit<LicenseNotice, 'text'> {
  /** The words that follow "Copyright" in the work's notice. */
  copyright: string;
}

/** An element of the output of `npm query`: a package.json, and the directory that holds it. */
export interface InstalledPackage {
  name: string;
  license?: string;
  private?: boolean;
  realpath: string;
}
