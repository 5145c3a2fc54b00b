import { THEMES } from '../../theme/theme';
import { markup } from './markup';

const { text, muted, accent, grid, background } = THEMES.light;

/**
 * The body is lower than the printable area of both Letter (254 mm) and A4. The plots take the
 * height that the text leaves, so the report is always one page.
 */
export const REPORT_STYLES = markup`
@page { margin: 12.7mm; }
* { box-sizing: border-box; margin: 0; }
body {
  height: 252mm; display: flex; flex-direction: column; gap: 10px; color: ${text};
  font: 11px/1.35 Pretendard, -apple-system, 'Segoe UI', Roboto, 'Noto Sans', Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
header {
  display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
  padding-bottom: 8px; border-bottom: 2px solid ${accent};
}
h1 { font-size: 24px; line-height: 1.2; white-space: nowrap; }
h2 { font-size: 14px; }
h3, dt, th, small, footer { color: ${muted}; font-size: 10px; font-weight: 400; }
.shop { font-size: 13px; font-weight: 600; text-align: right; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 2px 14px; align-items: baseline; }
.job dd { font-size: 13px; }
main {
  flex: 0 1 auto; min-height: 0; display: grid; gap: 6px 20px; grid-auto-flow: column;
  grid-auto-columns: minmax(0, 1fr); grid-template-rows: max-content minmax(0, var(--plot-height)) repeat(3, max-content);
}
img { width: 100%; height: 100%; object-fit: contain; }
.legend { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 12px; font-size: 10px; }
.legend i { display: inline-block; width: 14px; height: 2px; margin-right: 4px; vertical-align: middle; }
.legend .tolerance { height: 9px; opacity: 0.25; }
.deviation { padding: 6px 10px; border-radius: 6px; background: ${background}; }
.deviation p { display: flex; flex-wrap: wrap; gap: 0 16px; }
.deviation b { font-size: 17px; }
table { width: 100%; max-width: 340px; border-collapse: collapse; font-size: 10px; line-height: 13px; }
th, td { text-align: right; white-space: nowrap; border-bottom: 1px solid ${grid}; }
th:first-child, td:first-child { text-align: left; }
.tables { display: flex; align-items: flex-start; gap: 16px; margin: 2px 0 4px; }
.equalizer h3 { margin-top: 4px; color: ${text}; font-size: 11px; font-weight: 600; }
.notes { font-size: 10px; white-space: pre-line; }
footer { margin-top: auto; padding-top: 6px; border-top: 1px solid ${grid}; }
`;
