import generatedLicenses from './licenses.generated.json';

export interface LicensedPackage {
  readonly name: string;
  readonly version: string;
  /** SPDX identifier. */
  readonly license: string;
  /** Separate strings, because Hermes stores a paragraph that many licenses share only once. */
  readonly paragraphs: readonly string[];
}

/** Written by `npm run generate:licenses`. */
export const LICENSED_PACKAGES: readonly LicensedPackage[] = generatedLicenses;
