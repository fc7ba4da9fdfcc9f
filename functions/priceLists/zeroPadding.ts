const attribute = (tag: string, name: string) =>
  new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

/** For each cell style, how many digits a format like 00000 shows. */
function paddedWidths(styles: string) {
  const widths = new Map(
    (styles.match(/<numFmt [^<>]*>/g) ?? [])
      .filter(tag => /^0{2,20}$/.test(attribute(tag, 'formatCode')))
      .map(tag => [
        attribute(tag, 'numFmtId'),
        attribute(tag, 'formatCode').length,
      ]),
  );
  const cellStyles = styles.split('cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map(tag => widths.get(attribute(tag, 'numFmtId')));
}

/**
 * Excel stores the code 00213 as 213 with the format 00000, and the reader
 * passes on no formats. This turns such cells of a sheet into the text shown.
 */
export function withPaddedZeros(sheet: string, styles: string) {
  const widths = paddedWidths(styles);
  return widths.some(Boolean)
    ? sheet.replace(
        /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g,
        (cell, address: string, style: string, digits: string) => {
          const width = widths[Number(style)];
          return width
            ? `<c ${address} t="str"><v>${digits.padStart(width, '0')}</v>`
            : cell;
        },
      )
    : sheet;
}
