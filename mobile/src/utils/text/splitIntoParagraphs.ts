/** A line that is empty, or a horizontal rule made of hyphens, equals signs or asterisks. */
const SEPARATOR_LINE_PATTERN = /^[\s=*-]*$/m;

/** Splits hard-wrapped plain text into paragraphs that can wrap at any width. */
export function splitIntoParagraphs(text: string): string[] {
  return text
    .replace(/\r/g, '')
    .split(SEPARATOR_LINE_PATTERN)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}
