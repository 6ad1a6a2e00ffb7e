import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// No compiler compares a module's TypeScript interface with its Kotlin or Swift definition.

const MODULES_DIRECTORY = path.dirname(expect.getState().testPath);
const MODULE_NAMES = readdirSync(MODULES_DIRECTORY).filter((name) =>
  existsSync(path.join(MODULES_DIRECTORY, name, 'expo-module.config.json')),
);

function readSources(moduleName, filePattern) {
  const directory = path.join(MODULES_DIRECTORY, moduleName);
  return readdirSync(directory, { recursive: true })
    .filter((file) => filePattern.test(file))
    .map((file) => readFileSync(path.join(directory, file), 'utf8'))
    .join('\n');
}

function findNames(source, pattern) {
  return new Set(Array.from(source.matchAll(pattern), ([, name]) => name));
}

/** Returns `name/parameterCount` for each match. A native `Promise` parameter is not an argument. */
function findSignatures(source, pattern) {
  return Array.from(source.matchAll(pattern), ([, name, parameters = '']) => {
    return `${name}/${parameters.match(/: (?!Promise)/g)?.length ?? 0}`;
  });
}

describe.each(MODULE_NAMES)('%s', (moduleName) => {
  const typescript = readSources(moduleName, /^index\.ts$/);
  const native = readSources(moduleName, /\.(kt|swift)$/);

  test('is loaded by its native name', () => {
    expect(findNames(typescript, /requireNativeModule<\w+>\('(\w+)'\)/g)).toEqual(
      findNames(native, /\bName\("(\w+)"\)/g),
    );
  });

  test('declares the same functions and parameter counts on both sides', () => {
    const declared = findSignatures(typescript, /^ {2}(?!addListener)(\w+)\(([^)]*)\):/gm);
    const defined = findSignatures(
      native,
      /Function(?:<\w+>)?\("(\w+)"\) \{(?: (.*)(?:->| in$))?/gm,
    );

    expect(declared).not.toEqual([]);
    expect(new Set(defined)).toEqual(new Set(declared));
  });

  test('declares the same events on both sides', () => {
    expect(findNames(typescript, /'(on[A-Z]\w+)'/g)).toEqual(findNames(native, /"(on[A-Z]\w+)"/g));
  });
});
