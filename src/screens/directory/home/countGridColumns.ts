const MAX_COLUMN_COUNT = 4;
/** The width of an average letter of the bold font with some reserve, relative to the font size. */
const LETTER_WIDTH_RATIO = 0.58;

/** The most columns that fit into `gridWidth` points without breaking a word of `titles`. */
export function countGridColumns(titles: string[], gridWidth: number, fontSize: number): number {
  const wordLengths = titles.flatMap(title => title.split(/[\s-]/)).map(word => word.length);
  const longestWordWidth = Math.max(1, ...wordLengths) * fontSize * LETTER_WIDTH_RATIO;
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / longestWordWidth)));
}
