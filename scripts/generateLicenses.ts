/** Writes the licences of the packages that ship in the app to the file that the Licences screen shows. */
import { readFileSync, writeFileSync } from 'node:fs';
import { getProjectLicenses } from 'generate-license-file';
import { listShippedPackages, type Lockfile } from './shippedPackages';

const OUTPUT_PATH = 'src/screens/licenses.generated.json';
const FONT_LICENSE_PATH = 'node_modules/@expo-google-fonts/jetbrains-mono/LICENSE_FONT';

/** Joins hard-wrapped lines, so that paragraphs reflow on a narrow screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

async function generateLicenses(): Promise<void> {
  const lockfile: Lockfile = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const shippedPackages = listShippedPackages(lockfile);
  const projectLicenses = await getProjectLicenses('package.json');

  const licenses = projectLicenses
    .map(({ content, notices, dependencies }) => ({
      names: dependencies
        .filter((id) => shippedPackages.has(id))
        .map((id) => id.slice(0, id.lastIndexOf('@'))),
      text: unwrapParagraphs([content, ...notices].join('\n\n')),
    }))
    .filter(({ names }) => names.length > 0);
  licenses.push({
    names: ['JetBrains Mono'],
    text: unwrapParagraphs(readFileSync(FONT_LICENSE_PATH, 'utf8')),
  });

  const textIndexByName = new Map(licenses.flatMap(({ names }, index) => names.map((name) => [name, index])));
  const packages = [...textIndexByName]
    .map(([name, textIndex]) => ({ name, textIndex }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en', { ignorePunctuation: true }));

  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts: licenses.map(({ text }) => text) })}\n`);
  console.log(`Wrote the licences of ${packages.length} packages to ${OUTPUT_PATH}`);
}

void generateLicenses();
