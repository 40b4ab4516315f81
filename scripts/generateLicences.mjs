// Writes assets/licences.json from the installed packages. With --check, it only compares the two.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'assets/licences.json';
const ICON_FONT_DIRECTORY =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts';

/** Dependencies of shipped packages that run only in the build, in development or in a browser. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro.*|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^(commander|convert-source-map|expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
  /^(@egjs\/hammerjs|fontfaceobserver|html2canvas)$/,
];

const readText = (filePath) => readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n').trim();
const readManifest = (directory) => JSON.parse(readText(path.join(directory, 'package.json')));

/** Follows Node's resolution: the nearest node_modules directory that contains `name`. */
function resolvePackage(name, directory) {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (directory === '.') throw new Error(`The package ${name} is not installed`);
  return resolvePackage(name, path.dirname(directory));
}

function listShippedDirectories() {
  // A Set's iterator also visits the elements that are added during the loop.
  const directories = new Set(['.']);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(resolvePackage(name, directory));
    }
  }
  return [...directories].slice(1);
}

function describePackage(directory) {
  const { name, license, author, repository } = readManifest(directory);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e(\.\w+|-mit)?$/i.test(entry));
  if (fileName) return { name, licence: license, text: readText(path.join(directory, fileName)) };
  // These packages come from React Native's repository, and omit its licence file.
  if (name.startsWith('@react-native/')) {
    return { name, licence: license, text: readText('node_modules/react-native/LICENSE') };
  }
  const lines = [
    `This package declares the ${license} licence and includes no licence file.`,
    author && `Author: ${author.name ?? author}`,
    repository && `Source: ${repository.url ?? repository}`,
  ];
  return { name, licence: license, text: lines.filter(Boolean).join('\n\n') };
}

/** Returns the copyright notice (name ID 0) from the `name` table of a TrueType font. */
function readFontCopyright(filePath) {
  const font = readFileSync(filePath);
  const tableOffset = font.readUInt32BE(font.indexOf('name') + 8);
  const stringsOffset = tableOffset + font.readUInt16BE(tableOffset + 4);
  for (let index = 0; index < font.readUInt16BE(tableOffset + 2); index += 1) {
    const [platformId, , , nameId, byteCount, offset] = [0, 2, 4, 6, 8, 10].map((fieldOffset) =>
      font.readUInt16BE(tableOffset + 6 + index * 12 + fieldOffset),
    );
    // Platform 3 (Windows) stores UTF-16BE.
    if (platformId === 3 && nameId === 0) {
      const start = stringsOffset + offset;
      return new TextDecoder('utf-16be').decode(font.subarray(start, start + byteCount));
    }
  }
  throw new Error(`${filePath} has no copyright notice`);
}

function listFonts() {
  const readFontLicence = (name) =>
    readText(`node_modules/@expo-google-fonts/${name}/LICENSE_FONT`);
  // The icon package includes no licence files for its fonts, so the standard texts come from
  // other installed packages.
  const openFontLicence = readFontLicence('jua').replace(/^Copyright.*\s+/, '');
  const fontAwesomeCopyright = readFontCopyright(`${ICON_FONT_DIRECTORY}/FontAwesome6_Solid.ttf`);
  return [
    { name: 'Jua', licence: 'OFL-1.1', text: readFontLicence('jua') },
    {
      name: 'Pretendard',
      licence: 'OFL-1.1',
      text: readText('node_modules/pretendard/dist/LICENSE.txt'),
    },
    { name: 'Plus Jakarta Sans', licence: 'OFL-1.1', text: readFontLicence('plus-jakarta-sans') },
    {
      name: 'Font Awesome 6 Free',
      licence: 'OFL-1.1',
      text: `${fontAwesomeCopyright}\n\n${openFontLicence}`,
    },
    // react-native-paper imports this font.
    {
      name: 'Material Design Icons',
      licence: 'Apache-2.0',
      text: readText('node_modules/typescript/LICENSE.txt'),
    },
  ];
}

/** Versions are omitted, so two installed versions with the same licence are one entry. */
function listPackages() {
  const entries = listShippedDirectories().map(describePackage);
  const uniqueEntries = new Map(entries.map((entry) => [entry.name + entry.text, entry]));
  return [...uniqueEntries.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

const output = JSON.stringify({ fonts: listFonts(), packages: listPackages() }, null, 2);
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, `${output}\n`);
} else if (readText(OUTPUT_PATH) !== output) {
  throw new Error(`${OUTPUT_PATH} differs from the installed packages; run "npm run licences"`);
}
