import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { MemoryDocuments } from '../../../test/stand-ins/memoryDocuments';
import { loadNodeGraphics } from '../../../test/stand-ins/nodeGraphics';
import { createTuningStores } from '../../../test/support/tuning';

const graphics = await loadNodeGraphics();

function openJob(printHtml) {
  const documents = new MemoryDocuments({
    'tuning-job': readFileSync('test/fixtures/stored/tuning-job-v1.json', 'utf8'),
  });
  return createTuningStores({ documents, graphics, printer: { printHtml } });
}

async function printJob(changeStores = () => {}) {
  let printed;
  const stores = await openJob(async (html, fileName) => (printed = { html, fileName }));
  changeStores(stores);
  await stores.tune.report.printReport();
  return printed;
}

test('typed text and file names stay text', async () => {
  const text = '</title><img src=x onerror="f()">';
  const { html, fileName } = await printJob(({ tune }) => {
    tune.job.updateSection('report', { shop: text, customer: text, notes: text });
    tune.job.updateSection('target', { kind: 'file', file: { name: text, points: [] } });
  });
  expect(html).not.toContain('<img src=x');
  expect(html.match(/&#60;img src=x onerror=&#34;f\(\)&#34;&#62;/g)).toHaveLength(5);
  expect(fileName).toMatch(/^[\w-]+\.pdf$/);
});

test('the report names the input, its calibration and an estimated sensitivity', async () => {
  expect((await printJob()).html).toContain(
    'UMIK-1 · calibration “7000001” · microphone response corrected · dB SPL est.',
  );
});

test('the report names a clipped measurement', async () => {
  expect((await printJob()).html).toContain('The input clipped (Left after)');
});

test('the report has the language and the decimal mark of the user', async () => {
  const { html } = await printJob(({ settings }) => settings.update({ language: 'de' }));
  expect(html).toContain('<h1>Einmessbericht</h1>');
  expect(html).toContain('<td>160 Hz</td><td>−7,5 dB</td><td>2,40</td>');
});

test('a failed print is reported', async () => {
  const { tune, notices } = await openJob(() => Promise.reject(new Error('print failure')));
  await tune.report.printReport();
  expect([notices.current.kind, tune.report.isPrinting]).toEqual(['failure', false]);
});
