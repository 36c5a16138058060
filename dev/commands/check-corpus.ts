/** Usage: check-corpus DIRECTORY [SET_NAME...]. Checks the product against real files with reference values. */
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { CorpusSet } from '../corpus/corpus-set';

const SETS_DIRECTORY = new URL('../corpus/sets/', import.meta.url);

async function loadCorpusSet(fileName: string): Promise<CorpusSet> {
  return (await import(new URL(fileName, SETS_DIRECTORY).href)).corpusSet;
}

const [corpusDirectory, ...selectedNames] = process.argv.slice(2);
if (!corpusDirectory) throw new Error('usage: check-corpus DIRECTORY [SET_NAME...]');

const corpusSets = (await Promise.all(readdirSync(SETS_DIRECTORY).map(loadCorpusSet)))
  .filter(({ name }) => selectedNames.length === 0 || selectedNames.includes(name))
  .filter(({ requiredPaths }) => requiredPaths.every((required) => existsSync(path.join(corpusDirectory, required))));
if (corpusSets.length === 0) throw new Error(`DIRECTORY ${corpusDirectory} contains no known data set`);

for (const corpusSet of corpusSets) {
  const results = await corpusSet.checkSet(corpusDirectory);
  const matchCount = results.filter((result) => result.isMatch).length;
  console.log(`${corpusSet.name}: ${matchCount} of ${results.length} match`);
  for (const { name, isMatch, detail } of results.filter((result) => !result.isMatch || result.detail)) {
    console.log(`  ${isMatch ? 'note' : 'MISMATCH'} ${name}: ${detail}`);
  }
  if (results.length === 0 || matchCount < results.length) process.exitCode = 1;
}
