import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { Bounds } from '../../domain/geometry';
import { cropRegion, type PageRegion } from '../../domain/notes/pageViewport';

export interface PageSvgFrame {
  region: PageRegion;
  /** The position of `region` in the parent view, and the parent's dp per page unit. */
  left: number;
  top: number;
  scale: number;
}

// In dp. A whole number of pixels at the usual screen densities, so that cropping shifts no ink.
const TILE_SIZE = 64;

/** Returns the part of `frame` that displays `region`. */
export function getSubframe(frame: PageSvgFrame, region: PageRegion): PageSvgFrame {
  const { scale } = frame;
  const left = frame.left + (region.x - frame.region.x) * scale;
  const top = frame.top + (region.y - frame.region.y) * scale;
  return { region, left, top, scale };
}

/** Returns the tiles of `frame` that display `bounds`, or null when they are outside it. */
export function cropFrame(frame: PageSvgFrame, bounds: Bounds): PageSvgFrame | null {
  const region = cropRegion(frame.region, bounds, TILE_SIZE / frame.scale);
  return region && getSubframe(frame, region);
}

interface PageSvgProps {
  frame: PageSvgFrame;
  testID?: string;
  children: ReactNode;
}

/** One layer of the page, with `children` in page units. Android holds a bitmap of its full size. */
export function PageSvg({ frame: { region, left, top, scale }, testID, children }: PageSvgProps) {
  // react-native-svg truncates a fractional size, which would shift the ink against the blocks.
  const width = Math.ceil(region.width * scale);
  const height = Math.ceil(region.height * scale);
  return (
    <Svg
      testID={testID}
      aria-hidden
      width={width}
      height={height}
      viewBox={`${region.x} ${region.y} ${width / scale} ${height / scale}`}
      preserveAspectRatio="none"
      style={{ position: 'absolute', left, top }}
    >
      {children}
    </Svg>
  );
}
