import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { colors } from '~/shared/theme';

const VIEW_WIDTH = 120;
const VIEW_HEIGHT = 63;

const PANES = [
  [colors.glass.green, 'M32 60L3 60A57 57 0 0 1 12.19 28.97L35.71 46.06A28 28 0 0 0 32 60Z'],
  [
    colors.glass.blue,
    'M39.24 41.21L15.71 24.12A57 57 0 0 1 39.56 6.79L48.54 34.45A28 28 0 0 0 39.24 41.21Z',
  ],
  [
    colors.glass.red,
    'M54.25 32.6L45.26 4.94A57 57 0 0 1 74.74 4.94L65.75 32.6A28 28 0 0 0 54.25 32.6Z',
  ],
  [
    colors.glass.blue,
    'M71.46 34.45L80.44 6.79A57 57 0 0 1 104.29 24.12L80.76 41.21A28 28 0 0 0 71.46 34.45Z',
  ],
  [
    colors.glass.green,
    'M84.29 46.06L107.81 28.97A57 57 0 0 1 117 60L88 60A28 28 0 0 0 84.29 46.06Z',
  ],
  [colors.amber[400], 'M38 60A22 22 0 0 1 82 60Z'],
] as const;

/** The logo. `color` draws every pane in one colour. */
export function Mark({ width, color }: { width: number; color?: string }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      {PANES.map(([paneColor, path]) => (
        <Path
          key={path}
          d={path}
          fill={color ?? paneColor}
          stroke={color ?? paneColor}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
