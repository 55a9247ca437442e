import { XMLBuilder } from 'fast-xml-parser';

import { sanitizeText } from './text';

function escapeText(value: unknown): string {
  return sanitizeText(String(value)).replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** A parser converts a literal tab or line feed in an attribute to a space. The builder escapes quotes. */
function escapeAttribute(value: unknown): string {
  return escapeText(value).replace(/\t/g, '&#9;').replace(/\n/g, '&#10;');
}

const builder = new XMLBuilder({
  attributeNamePrefix: '@',
  ignoreAttributes: false,
  format: true,
  suppressEmptyNode: true,
  // The default writes an attribute whose value is "true" without a value, which is not XML.
  suppressBooleanAttributes: false,
  // The builder's own escaping would escape the ampersand of `&#10;` again.
  processEntities: false,
  tagValueProcessor: (_name, value) => escapeText(value),
  attributeValueProcessor: (_name, value) => escapeAttribute(value),
});

/** Returns an XML document. In `rootContent`, a key that starts with `@` is an attribute. */
export function serializeXml(rootName: string, rootContent: object): string {
  const prolog = `<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE ${rootName}>\n`;
  return prolog + builder.build({ [rootName]: rootContent });
}
