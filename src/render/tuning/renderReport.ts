import { toBase64 } from '@exodus/bytes/base64.js';

import type { SlicedTask } from '../../dsp/slicedTask';
import type { Locale } from '../../i18n/locale';
import { createAdviceTable, describeRange, listConditions } from '../../i18n/tune/describeJob';
import type { Graphics } from '../../platform/graphics';
import {
  TUNING_STAGES,
  type TuningJob,
  type TuningSide,
  type TuningStage,
} from '../../storage/tuningJobFormat';
import { getTraceColor, THEMES } from '../../theme/theme';
import type { Advice } from '../../tuning/advice/advice';
import { renderPng } from '../exportPicture/renderPng';
import type { Drawing } from '../painter';
import type { PlotTrace } from '../scene';
import { drawTuningScene } from './drawTuningScene';
import { markup, type Markup } from './markup';
import { REPORT_STYLES } from './reportStyles';
import { createTuningScene } from './tuningScene';

const PAPER_THEME = { ...THEMES.light, background: THEMES.light.surface };
/** Of all plots side by side. */
const TOTAL_PLOT_WIDTH = 690;
/** By the number of plots. */
const PLOT_HEIGHTS = [320, 290, 200];
const PLOT_PIXEL_RATIO = 2.5;
/** Notes that would need more rows lose their line breaks, which bounds their height. */
const MAX_NOTE_ROW_COUNT = 9;
/** For the widest characters. */
const CHARACTERS_PER_ROW = 70;
const MAX_TABLE_ROW_COUNT = 16;

export interface ReportChannel {
  side: TuningSide;
  traces: readonly PlotTrace[];
  deviationsDb: Record<TuningStage, number | null>;
  advice: Advice | null;
}

interface Report {
  job: TuningJob;
  channels: readonly ReportChannel[];
  date: Date;
}

function renderDefinitions(entries: readonly (readonly [string, string])[]): Markup[] {
  return entries
    .filter(([, value]) => value.trim() !== '')
    .map(([term, value]) => markup`<dt>${term}</dt><dd>${value}</dd>`);
}

function renderTable(columns: readonly string[], rows: readonly string[][]): Markup {
  return markup`<table>
    <tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr>
    ${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}
  </table>`;
}

function renderAdvice(advice: Advice, locale: Locale): Markup {
  const { t, formatSigned } = locale;
  const { columns, rows } = createAdviceTable(advice, locale);
  const rowGroups = [rows.slice(0, MAX_TABLE_ROW_COUNT), rows.slice(MAX_TABLE_ROW_COUNT)];
  const tables = rowGroups
    .filter(({ length }) => length > 0)
    .map((group) => renderTable(columns, group));
  return markup`<h3>${t('tune.advice.equalizer')}: ${t(`tune.advice.kinds.${advice.kind}`)}</h3>
    <div class="tables">${tables}</div>
    <p>${t('tune.advice.channelGain')} <b>${formatSigned(advice.channelGainDb, 1)} dB</b></p>`;
}

/** The five cells of one column of the grid. */
function renderChannel(channel: ReportChannel, plotPng: Uint8Array, locale: Locale): Markup {
  const { t, formatNumber } = locale;
  const { side, traces, deviationsDb, advice } = channel;
  const legend = traces.map(({ label, color, style }) => {
    const text = style === 'tolerance' ? `${label} ±3 dB` : label;
    return markup`<span><i class="${style}" style="background: ${getTraceColor(PAPER_THEME, color)}"></i>${text}</span>`;
  });
  const deviations = TUNING_STAGES.map(
    (stage) =>
      markup`<span>${t(`tune.curves.${stage}`)} <b>${formatNumber(deviationsDb[stage], 1)}</b> dB</span>`,
  );
  return markup`<h2>${t(`tune.sides.${side}`)}</h2>
    <img alt="${t('tune.report.plot')}" src="data:image/png;base64,${toBase64(plotPng)}">
    <p class="legend">${legend}</p>
    <div class="deviation"><h3>${t('tune.deviationFromTarget')}</h3><p>${deviations}</p></div>
    <div class="equalizer">${advice && renderAdvice(advice, locale)}</div>`;
}

function renderNotes(notes: string, { t }: Locale): Markup | null {
  const lines = notes.split('\n').filter((line) => line.trim() !== '');
  if (lines.length === 0) return null;
  const rowCount = lines.reduce(
    (sum, { length }) => sum + Math.ceil(length / CHARACTERS_PER_ROW),
    0,
  );
  const text = lines.join(rowCount > MAX_NOTE_ROW_COUNT ? ' · ' : '\n');
  return markup`<section><h3>${t('tune.report.notes')}</h3><p class="notes">${text}</p></section>`;
}

function renderPage({ job, date }: Report, columns: readonly Markup[], locale: Locale): Markup {
  const { t } = locale;
  const { shop, customer, notes } = job.report;
  const title = t('tune.report.title');
  const method = t('tune.report.methodText', { range: describeRange(job.rangeHz, locale) });
  return markup`<!doctype html>
<html lang="${locale.language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>${`${title} ${customer}`.trim()}</title>
  <style>${REPORT_STYLES}</style>
</head>
<body>
  <header><h1>${title}</h1><p class="shop">${shop}</p></header>
  <dl class="job">${renderDefinitions([
    [t('tune.report.customer'), customer],
    [t('tune.report.date'), locale.formatDate(date)],
  ])}</dl>
  <main style="--plot-height: ${String(PLOT_HEIGHTS[columns.length - 1])}px">${columns}</main>
  ${renderNotes(notes, locale)}
  <footer><dl>${renderDefinitions([...listConditions(job, locale), [t('tune.report.method'), method]])}</dl></footer>
</body>
</html>`;
}

/** A self-contained HTML page with one column per measured side. All plots share their axes. */
export function* renderReport(
  report: Report,
  graphics: Graphics,
  locale: Locale,
): SlicedTask<string> {
  const { job, channels } = report;
  const allTraces = channels.flatMap(({ traces }) => traces);
  const scene = createTuningScene(allTraces, { rangeHz: job.rangeHz, isDifference: false });
  const size = {
    width: TOTAL_PLOT_WIDTH / channels.length,
    height: PLOT_HEIGHTS[channels.length - 1],
  };
  const columns: Markup[] = [];
  for (const channel of channels) {
    yield columns.length / channels.length;
    const drawing: Drawing = (painter, bounds) =>
      drawTuningScene(painter, bounds, { ...scene, traces: channel.traces });
    const png = yield* renderPng(drawing, size, PLOT_PIXEL_RATIO, {
      graphics,
      locale,
      theme: PAPER_THEME,
    });
    columns.push(renderChannel(channel, png, locale));
  }
  return renderPage(report, columns, locale).html;
}
