const SVG_TAGS = [
  'g',
  'path',
  'rect',
  'circle',
  'ellipse',
  'line',
  'polyline',
  'polygon',
  'defs',
  'clipPath',
  'text',
  'tspan',
] as const;
export type SvgTag = (typeof SVG_TAGS)[number];

/** An SVG element, which the screen renders as a component and a PDF as markup. */
export interface SvgNode {
  tag: SvgTag;
  attributes: Record<string, string | number>;
  children: readonly (SvgNode | string)[];
}

export function createNode(
  tag: SvgTag,
  attributes: SvgNode['attributes'],
  children: SvgNode['children'] = [],
): SvgNode {
  return { tag, attributes, children };
}

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function serializeNode(node: SvgNode | string): string {
  if (typeof node === 'string') return escapeMarkup(node);
  const attributes = Object.entries(node.attributes)
    .map(([name, value]) => ` ${name}="${escapeMarkup(String(value))}"`)
    .join('');
  return `<${node.tag}${attributes}>${node.children.map(serializeNode).join('')}</${node.tag}>`;
}

const TOKEN_PATTERN = /<(\/?)([A-Za-z]+)([^<>]*)>|<!\[CDATA\[([^]{0,500}?)\]\]>/g;
const ATTRIBUTE_PATTERN = /\s([\w-]+)=(?:"([^"]*)"|'([^']*)')/g;
const DRAWING_ATTRIBUTE_PATTERN =
  /^(?:id|d|points|transform|width|height|[cdr]?[xy][12]?|r|text-anchor|(?:fill|stroke|clip|font)(?:-[a-z]+)?)$/;
const MAX_DEPTH = 16;

function parseAttributes(source: string): SvgNode['attributes'] {
  const attributes: SvgNode['attributes'] = {};
  for (const [, name = '', doubleQuoted, singleQuoted] of source.matchAll(ATTRIBUTE_PATTERN)) {
    const value = doubleQuoted ?? singleQuoted ?? '';
    if (DRAWING_ATTRIBUTE_PATTERN.test(name)) attributes[name] = value;
  }
  return attributes;
}

/**
 * Parses the markup of a figure, whose text is in CDATA sections.
 * It may come from a backup file, so only shapes, text and their
 * drawing attributes are kept: no script, event handler, image or link.
 */
export function parseMarkup(markup: string): SvgNode[] {
  const roots: SvgNode[] = [];
  const openNodes: (SvgNode & { children: (SvgNode | string)[] })[] = [];
  for (const [, closingSlash, name, attributeSource = '', text] of markup.matchAll(TOKEN_PATTERN)) {
    const parent = openNodes.at(-1);
    const tag = SVG_TAGS.find((other) => other === name);
    if (text !== undefined) {
      if (parent?.tag === 'text' || parent?.tag === 'tspan') parent.children.push(text);
    } else if (tag && closingSlash) {
      openNodes.pop();
    } else if (tag && openNodes.length < MAX_DEPTH) {
      const node = { tag, attributes: parseAttributes(attributeSource), children: [] };
      (parent?.children ?? roots).push(node);
      if (!attributeSource.endsWith('/')) openNodes.push(node);
    }
  }
  return roots;
}
