import { find as findLinks } from 'linkifyjs';

import { getLinkKind } from './links';
import { findPhoneNumbers } from './phoneNumbers';

export interface TextSpan {
  text: string;
  href?: string;
}

export interface TextBlock {
  /** "•" or "1." for a list item; absent for a paragraph. */
  marker?: string;
  spans: TextSpan[];
}

const LIST_ITEM_PATTERN = /^\s*(?:[-*•–]|(\d{1,2}[.)]))\s+(\S.*)$/;

/**
 * Splits plain text into paragraphs and list items. A blank line ends a paragraph, a single line
 * break stays inside it, and a line that starts with a dash, a bullet or "1." is a list item.
 */
export function parseRichText(text: string): TextBlock[] {
  return text
    .split(/\r?\n\s*\n/)
    .flatMap(section => groupLines(section.split(/\r?\n/).filter(line => line.trim() !== '')))
    .map(block => ({ marker: block.marker, spans: parseSpans(block.text) }));
}

function groupLines(lines: string[]): { marker?: string; text: string }[] {
  const blocks: { marker?: string; text: string }[] = [];
  for (const line of lines) {
    const [, number, itemText] = LIST_ITEM_PATTERN.exec(line) ?? [];
    const previous = blocks[blocks.length - 1];
    if (itemText) {
      blocks.push({ marker: number ?? '•', text: itemText });
    } else if (previous && !previous.marker) {
      previous.text += `\n${line}`;
    } else {
      blocks.push({ text: line });
    }
  }
  return blocks;
}

function parseSpans(text: string): TextSpan[] {
  const addresses = findLinks(text, { defaultProtocol: 'https' }).filter(link =>
    getLinkKind(link.href),
  );
  const links = [...addresses, ...findPhoneNumbers(text)].sort((a, b) => a.start - b.start);
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const { start, end, href } of links) {
    // Digits inside an address are part of that address.
    if (start >= offset) {
      spans.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), href });
      offset = end;
    }
  }
  return [...spans, { text: text.slice(offset) }].filter(span => span.text !== '');
}
