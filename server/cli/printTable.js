/** Prints rows of text under headings, in columns. */
export function printTable(headings, rows, indent = '') {
  const lines = [headings, ...rows];
  const widths = headings.map((_, column) => Math.max(...lines.map((line) => line[column].length)));
  for (const line of lines) {
    const cells = line.map((cell, column) => cell.padEnd(widths[column]));
    console.log(indent + cells.join('  ').trimEnd());
  }
}
