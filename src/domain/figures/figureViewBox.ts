import { calculateFitScale, type ZoomTransform } from '../concepts/zoom';
import type { Size } from '../geometry';

/** Returns the SVG view box of the part of `figure` that `viewport` shows under `transform`. */
export function calculateViewBox(figure: Size, viewport: Size, transform: ZoomTransform): string {
  const scale = calculateFitScale(figure, viewport) * transform.zoom;
  const width = viewport.width / scale;
  const height = viewport.height / scale;
  const left = (figure.width - width) / 2 - transform.x / scale;
  const top = (figure.height - height) / 2 - transform.y / scale;
  return `${left} ${top} ${width} ${height}`;
}
