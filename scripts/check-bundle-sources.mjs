// Fails if a release bundle's source map lists a module of dev/ or react-native-web.
// Usage: node scripts/check-bundle-sources.mjs <source map>
import { readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^dev\/|node_modules\/react-native-web\//;

const sourceMapPath = process.argv[2];
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const forbiddenSources = sources
  .map(source => path.relative(process.cwd(), source))
  .filter(source => FORBIDDEN_SOURCE.test(source));

if (forbiddenSources.length > 0) {
  console.error(
    `${sourceMapPath} lists development modules:\n${forbiddenSources.join('\n')}`,
  );
  process.exit(1);
}
console.log(
  `${sourceMapPath}: ${sources.length} modules, none from dev/ or react-native-web.`,
);
