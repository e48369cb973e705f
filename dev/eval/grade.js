import { plainText } from '../../functions/src/content/prose.js';
import { NEEDS } from './needs.js';

/** What is wrong with an answer, which passes if the list is empty. */
export function faultsOf({ must, mustNot, needs }, markdown, snapshot) {
  const text = plainText(markdown).replace(/[*_#]/g, '').replace(/\s+/g, ' ').trim();
  return [
    ...must.filter((pattern) => !pattern.test(text)).map((pattern) => `lacks ${pattern}`),
    ...mustNot.filter((pattern) => pattern.test(text)).map((pattern) => `matches ${pattern}`),
    ...needs.filter((need) => !NEEDS[need](text, snapshot)).map((need) => `does not state ${need}`),
  ];
}

/** Pass counts overall, for each kind and for each level. */
export function tally(results) {
  const groups = ['kind', 'level'].flatMap((field) =>
    [...new Set(results.map((result) => result[field]))]
      .sort()
      .map((name) => [name, results.filter((result) => result[field] === name)]),
  );
  return [...groups, ['overall', results]].map(([name, group]) => ({
    name,
    passed: group.filter(({ faults }) => faults.length === 0).length,
    asked: group.length,
  }));
}
