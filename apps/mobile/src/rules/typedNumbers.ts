/** Folds what Chinese and Korean keyboards type for digits, points and commas into ASCII. */
function toAscii(text: string): string {
  return text
    .replace(/[。｡·ㆍ・]/g, '.')
    .replace(/[、､]/g, ',')
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f]/g, '');
}

/** A point and a comma both mark decimals, whatever the phone's region. */
export function readDecimal(text: string): number | null {
  const typed = toAscii(text).replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(typed) ? Number(typed) : null;
}

/** Here a comma can only group thousands. */
export function readWholeNumber(text: string): number | null {
  const typed = toAscii(text);
  return /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/.test(typed) ? Number(typed.replace(/,/g, '')) : null;
}
