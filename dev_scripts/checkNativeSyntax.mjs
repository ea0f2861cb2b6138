// Parses the native projects' own files. It finds a syntax error, but no wrong name or type.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { extname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse as parsePropertyList } from 'plist';
import { Language, Parser } from 'web-tree-sitter';
import xcode from 'xcode';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const GENERATED_FOLDERS = ['Pods', 'build', 'DerivedData', '.gradle', '.cxx'];

const filesUnder = folder =>
  readdirSync(folder, { withFileTypes: true })
    .filter(entry => !GENERATED_FOLDERS.includes(entry.name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    });

const firstErrorIn = node => {
  const child = node.children.find(each => each.hasError);
  return child ? firstErrorIn(child) : node;
};

const parserOf = async language => {
  const grammar = `@cursorless/tree-sitter-wasms/out/tree-sitter-${language}.wasm`;
  const parser = new Parser();
  parser.setLanguage(await Language.load(createRequire(import.meta.url).resolve(grammar)));
  return path => {
    const { rootNode } = parser.parse(readFileSync(path, 'utf8'));
    if (!rootNode.hasError) return;
    throw new Error(`Syntax error near line ${firstErrorIn(rootNode).startPosition.row + 1}.`);
  };
};

const parsePropertyListFile = path => {
  const text = readFileSync(path, 'utf8');
  // This library accepts a bare ampersand, which XML forbids.
  if (/&(?!#?\w+;)/.test(text)) throw new Error('Write & as &amp;.');
  parsePropertyList(text);
};

await Parser.init();
const PARSERS = {
  '.pbxproj': path => xcode.project(path).parseSync(),
  '.plist': parsePropertyListFile,
  '.entitlements': parsePropertyListFile,
  '.xcprivacy': parsePropertyListFile,
  '.swift': await parserOf('swift'),
  '.kt': await parserOf('kotlin'),
};

const paths = ['ios', 'android']
  .flatMap(folder => filesUnder(join(ROOT, folder)))
  .filter(path => extname(path) in PARSERS);

for (const path of paths) {
  try {
    PARSERS[extname(path)](path);
  } catch (error) {
    console.error(`${relative(ROOT, path)}: ${error.message}`);
    process.exitCode = 1;
  }
}
if (!process.exitCode) console.log(`${paths.length} native files have no syntax error.`);
