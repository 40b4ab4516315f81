import camelCase from 'lodash/camelCase';
import memoize from 'lodash/memoize';
import { createElement, useId, type ElementType, type ReactNode } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Line,
  Path,
  Polygon,
  Polyline,
  Rect,
  Text,
  TSpan,
} from 'react-native-svg';
import type { SvgNode, SvgTag } from '../../domain/notes/svgNodes';

const COMPONENTS: Record<SvgTag, ElementType> = {
  g: G,
  path: Path,
  rect: Rect,
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  polyline: Polyline,
  polygon: Polygon,
  defs: Defs,
  clipPath: ClipPath,
  text: Text,
  tspan: TSpan,
};

const toPropName = memoize((attributeName: string) => camelCase(attributeName));

function renderNodes(nodes: SvgNode['children'], idPrefix: string): ReactNode[] {
  return nodes.map((node, key) => {
    if (typeof node === 'string') return node;
    const props: Record<string, string | number> = { key };
    for (const [name, value] of Object.entries(node.attributes)) {
      if (name === 'id') props.id = idPrefix + value;
      else if (name === 'clip-path') props.clipPath = String(value).replace('#', `#${idPrefix}`);
      else props[toPropName(name)] = value;
    }
    return createElement(COMPONENTS[node.tag], props, ...renderNodes(node.children, idPrefix));
  });
}

/** Belongs in an `<Svg>`. The IDs among `nodes` are made unique, since a page is drawn more than once. */
export function SvgNodes({ nodes }: { nodes: readonly SvgNode[] }) {
  return renderNodes(nodes, useId().replace(/\W/g, ''));
}
