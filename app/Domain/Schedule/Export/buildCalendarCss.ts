import type { PageFormat } from './pageFormat';

export function buildCalendarCss({ width, height, margin }: PageFormat): string {
  return `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 10pt -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #25282B; }
section + section { break-before: page; page-break-before: always; }
h1 { margin: 0; font-size: 24pt; }
p { margin: 2pt 0 10pt; color: #5C626B; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; page-break-inside: avoid; }
th { padding: 4pt; text-align: left; font-size: 9pt; }
td { vertical-align: top; overflow-wrap: anywhere; }
.month td { height: 98pt; padding: 3pt; border: 0.75pt solid #9AA0A8; }
.month td.outside { background: #F2F3F5; color: #8A9099; }
.number { font-size: 12pt; font-weight: bold; }
.entry { margin-top: 2pt; padding: 2pt 3pt; border: 1pt solid; border-radius: 4pt; font-size: 8pt; }
.entry b { display: block; font-size: 9.5pt; }
.entry .name { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.event { border-style: dashed; }
.legend { margin-top: 8pt; }
.legend span { display: inline-block; margin-right: 12pt; }
.legend i { display: inline-block; width: 9pt; height: 9pt; margin-right: 4pt; border-radius: 2pt; }
.list td { padding: 3pt 4pt; border-top: 0.5pt solid #C5C9CF; white-space: pre-line; }
`;
}
