import { memo } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

export type MascotMood = 'happy' | 'cheering' | 'thinking' | 'worried';

const OUTLINE_COLOR = '#2D2270';
const BODY_PATH =
  'M60 20C52 11 39 8 29 13C15 20 13 38 19 54C23 64 26 72 27 85C28 99 32 111 39 111C47 111 47 99 50 90C52 83 55 80 60 80C65 80 68 83 70 90C73 99 73 111 81 111C88 111 92 99 93 85C94 72 97 64 101 54C107 38 105 20 91 13C81 8 68 11 60 20Z';
const SPARKLE_PATH =
  'M107 2l3 8l8 3l-8 3l-3 8l-3-8l-8-3l8-3zM10 76l2 5l5 2l-5 2l-2 5l-2-5l-5-2l5-2z';
// Near-zero-length segments with round caps draw the eyes as dots.
const OPEN_EYES_PATH = 'M46 44v1.5M74 44v1.5';

/** `lines` is stroked and `shapes` is filled. */
const FACES: Record<MascotMood, { hasOpenEyes: boolean; lines: string; shapes?: string }> = {
  happy: { hasOpenEyes: true, lines: 'M51 57q9 9 18 0' },
  cheering: {
    hasOpenEyes: false,
    lines: 'M40 46q6-8 12 0M68 46q6-8 12 0',
    shapes: 'M50 55h20a10 11 0 0 1-20 0z',
  },
  thinking: { hasOpenEyes: true, lines: 'M54 61l12-2M69 33q5-3 10 0' },
  worried: { hasOpenEyes: true, lines: 'M52 63q8-7 16 0M40 36l9-3M80 36l-9-3' },
};

export const Mascot = memo(function Mascot({
  size,
  mood = 'happy',
}: {
  size: number;
  mood?: MascotMood;
}) {
  const face = FACES[mood];
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Path
        d={BODY_PATH}
        fill="#FFFFFF"
        stroke={OUTLINE_COLOR}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Ellipse cx={36} cy={56} rx={6} ry={4.5} fill="#FFB8C6" />
      <Ellipse cx={84} cy={56} rx={6} ry={4.5} fill="#FFB8C6" />
      <G fill="none" strokeLinecap="round">
        <Path d="M26 33q1-9 9-12" stroke="#D9D5FF" strokeWidth={4} />
        {face.hasOpenEyes && <Path d={OPEN_EYES_PATH} stroke={OUTLINE_COLOR} strokeWidth={8} />}
        <Path d={face.lines} stroke={OUTLINE_COLOR} strokeWidth={3.5} />
      </G>
      {face.shapes && <Path d={face.shapes} fill={OUTLINE_COLOR} />}
      {mood === 'cheering' && <Path d={SPARKLE_PATH} fill="#FFD93D" />}
    </Svg>
  );
});
