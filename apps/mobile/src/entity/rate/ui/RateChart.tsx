import {
  type ForeignCurrency,
  formatRate,
  RATE_SIDE_NAMES,
  RATE_SIDES,
  type RateHistoryDay,
  type RateSide,
} from '@qamariya/contracts/rates';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { colors } from '~/shared/theme';
import { DirectionView, Text } from '~/shared/ui';

const HEIGHT = 168;
/** Half the height of an axis label, which centres each label on its grid line. */
const INSET = 9;

const LINE_STYLES = {
  buy: { stroke: colors.brand[600], strokeWidth: 2.5 },
  sell: { stroke: colors.sky[600], strokeWidth: 2, strokeDasharray: '5 3' },
};

interface RateChartProps {
  currency: ForeignCurrency;
  /** At least two days, oldest first. */
  days: RateHistoryDay[];
}

function Legend(): ReactNode {
  const language = useLanguage();
  return (
    <View className="flex-row justify-center gap-5">
      {RATE_SIDES.map((side) => (
        <View key={side} className="flex-row items-center gap-1.5">
          <Svg width={21} height={4}>
            <Line x1={0} x2={21} y1={2} y2={2} {...LINE_STYLES[side]} />
          </Svg>
          <Text variant="caption" tone="muted">
            {RATE_SIDE_NAMES[side][language]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Plots the buy and sell rates. Time runs left to right in both languages. */
export function RateChart({ currency, days }: RateChartProps): ReactNode {
  const { formatDate } = useFormatters();
  const [width, setWidth] = useState(0);

  const points = days.map(({ date, quotes }) => ({ time: Date.parse(date), ...quotes[currency] }));
  const startTime = Math.min(...points.map(({ time }) => time));
  const endTime = Math.max(...points.map(({ time }) => time));
  const minRate = Math.min(...points.map(({ buy }) => buy));
  const maxRate = Math.max(minRate + 1, ...points.map(({ sell }) => sell));
  const gridRates = [maxRate, Math.round((minRate + maxRate) / 2), minRate];

  const getX = (time: number): number =>
    ((time - startTime) / (endTime - startTime)) * (width - INSET);
  const getY = (rate: number): number =>
    INSET + ((maxRate - rate) / (maxRate - minRate)) * (HEIGHT - 2 * INSET);
  const listCoordinates = (side: RateSide): string[] =>
    points.map((point) => `${getX(point.time)},${getY(point[side])}`);
  const spreadOutline = [...listCoordinates('buy'), ...listCoordinates('sell').reverse()];
  const lastPoint = points.at(-1);

  return (
    <View aria-hidden className="gap-2">
      <DirectionView direction="ltr" className="flex-row gap-2">
        <View className="items-end justify-between" style={{ height: HEIGHT }}>
          {gridRates.map((rate, index) => (
            <Text key={index} variant="caption" tone="muted" allowFontScaling={false}>
              {formatRate(rate)}
            </Text>
          ))}
        </View>
        <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            <Polygon points={spreadOutline.join(' ')} fill={colors.brand[50]} />
            {gridRates.map(getY).map((y, index) => (
              <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={colors.ink[100]} />
            ))}
            {RATE_SIDES.map((side) => (
              <G key={side} fill={LINE_STYLES[side].stroke}>
                <Polyline
                  points={listCoordinates(side).join(' ')}
                  fill="none"
                  strokeLinejoin="round"
                  {...LINE_STYLES[side]}
                />
                {lastPoint && <Circle cx={getX(endTime)} cy={getY(lastPoint[side])} r={4} />}
              </G>
            ))}
          </Svg>
          <View className="flex-row justify-between">
            {[startTime, endTime].map((time) => (
              <Text key={time} variant="caption" tone="muted">
                {formatDate(time, 'D MMM')}
              </Text>
            ))}
          </View>
        </View>
      </DirectionView>
      <Legend />
    </View>
  );
}
