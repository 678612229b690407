/** In points, at 72 per inch. */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
}

const A4: PageFormat = { width: 595, height: 842, margin: 30 };
const LETTER: PageFormat = { width: 612, height: 792, margin: 30 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageFormat(regionCode: string): PageFormat {
  return LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}
