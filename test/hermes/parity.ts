// Runs scenario.ts on Hermes and on Node, and compares each result.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runScript } from '../../bench/support/runtimes';

/** The two engines' Math functions may differ in the last bit. */
const TOLERANCE = 1e-6;

function runScenario(runtime) {
  const lines = runScript('test/hermes/scenario.ts', runtime).split('\n');
  return Object.fromEntries(lines.map((line) => JSON.parse(line)));
}

function assertClose(actual, expected, path) {
  if (typeof expected === 'number') {
    assert.ok(
      typeof actual === 'number' && Math.abs(actual - expected) <= TOLERANCE,
      `${path}: ${actual} on Hermes, ${expected} on Node`,
    );
  } else if (typeof expected === 'object' && expected !== null) {
    assert.deepEqual(Object.keys(actual).sort(), Object.keys(expected).sort(), path);
    for (const key of Object.keys(expected))
      assertClose(actual[key], expected[key], `${path}.${key}`);
  } else {
    assert.equal(actual, expected, path);
  }
}

const hermesResults = runScenario('Hermes');
for (const [name, expected] of Object.entries(runScenario('Node'))) {
  test(`${name}: Hermes and Node agree`, () => {
    assert.ok(Object.keys(expected).length > 0, `${name} is empty`);
    assertClose(hermesResults[name], expected, name);
  });
}
