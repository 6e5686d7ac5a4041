/** Lists the licenses of the production dependencies, and of every other package with code in a phone bundle. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';
import type { LicensedPackage } from '../src/screens/settings/licenses';
import { buildPhoneBundle, getPackageDirectories, PHONE_PLATFORMS } from './phoneBundle';

const OUTPUT_PATH = 'src/screens/settings/licenses.generated.json';
/** The formula glyphs are extracted from this package. */
const FONT_PACKAGE = '@mathjax/mathjax-tex-font';
const LICENSE_FILE_NAME = /^(licen[cs]e|copying)/i;
/** Packages whose license file gives the text for a package that ships none, by SPDX identifier. */
const LICENSE_TEXT_SOURCES: Readonly<Record<string, string>> = {
  MIT: 'node_modules/react',
  'Apache-2.0': 'node_modules/typescript',
};

/** Joins hard-wrapped lines, so that the text wraps to a phone's width. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function readLicenseFile(directory: string): string | undefined {
  const fileName = readdirSync(directory).find((name) => LICENSE_FILE_NAME.test(name));
  return fileName && readFileSync(`${directory}/${fileName}`, 'utf8');
}

/** Returns a license's standard terms, without the copyright line of the package that they are read from. */
function readStandardTerms(name: string, license: string): string {
  const text = LICENSE_TEXT_SOURCES[license] && readLicenseFile(LICENSE_TEXT_SOURCES[license]);
  if (!text) {
    throw new Error(`${name} has no license file, and LICENSE_TEXT_SOURCES has no entry for ${license}`);
  }
  return text.replace(/^Copyright \(c\) .*$/m, `Copyright (c) the authors of ${name}`);
}

function describePackage(directory: string): LicensedPackage {
  const { name, version, license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  return {
    name,
    version,
    license,
    paragraphs: splitParagraphs(readLicenseFile(directory) ?? readStandardTerms(name, license)),
  };
}

const bundledDirectories = PHONE_PLATFORMS.flatMap((platform) =>
  getPackageDirectories(buildPhoneBundle(platform).modulePaths),
);
const declaredDirectories = [...Object.keys(dependencies), FONT_PACKAGE].map(
  (name) => `node_modules/${name}`,
);
const packages = [...new Set([...declaredDirectories, ...bundledDirectories])].map(describePackage);
const packagesById = new Map(packages.map((entry) => [`${entry.name} ${entry.version}`, entry]));
const sortedPackages = [...packagesById.keys()].sort().map((id) => packagesById.get(id));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortedPackages, null, 1)}\n`);
