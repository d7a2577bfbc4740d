import { minutesInHour } from 'date-fns/constants';
import type { ComponentProps, ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { COLORS, SCREEN_GUTTER } from '@/constants/theme';
import type { Recap } from '@/db/recap/recapQueries';
import { formatNumber, pluralizeNoun } from '@/utils/numberFormat';
import { formatRecapPeriod } from '@/utils/recap/recapPeriod';

import { RecapCalendar } from './RecapCalendar';
import { BeltIcon } from '../belt/BeltIcon';
import { Figure } from '../charts/Figure';
import { Text } from '../ui/Text';

const MAX_WIDTH = 405;
const FRAME_BORDER_WIDTH = 2;

interface Size {
  width: number;
  height: number;
}

/** Returns the largest size in whole points that fits the screen's width and is exactly 9:16. */
function useCardSize(): Size {
  const availableWidth = useWindowDimensions().width - 2 * (SCREEN_GUTTER + FRAME_BORDER_WIDTH);
  const unit = Math.floor(Math.min(MAX_WIDTH, availableWidth) / 9);
  return { width: 9 * unit, height: 16 * unit };
}

/** The image has a fixed size, so its text ignores the system's text size. */
function ImageText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}

function Glow(size: Size): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <Defs>
          <RadialGradient
            id="glow"
            cx={size.width}
            cy={0}
            r={size.width}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={COLORS.brand} stopOpacity={0.2} />
            <Stop offset={1} stopColor={COLORS.brand} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect {...size} fill="url(#glow)" />
      </Svg>
    </View>
  );
}

/** The view that is captured and shared. */
export function RecapCard({ recap, ref }: { recap: Recap; ref: Ref<View> }): ReactElement {
  const { period, totalMinutes, topSubmission, rank } = recap;
  const size = useCardSize();
  const padding = Math.round(size.width * 0.07);
  const fontSize = Math.round(size.width * 0.2);
  const hours = totalMinutes / minutesInHour;
  const figures = [
    { noun: 'Session', value: recap.sessionCount },
    { noun: 'Round', value: recap.roundCount },
    { noun: 'Sub', value: recap.landedSubmissionCount },
  ].filter(({ value }) => value > 0);

  return (
    <View
      ref={ref}
      collapsable={false}
      className="justify-between bg-card"
      style={{ ...size, padding }}
    >
      <Glow {...size} />
      <View>
        <View className="flex-row items-center justify-between">
          <ImageText variant="label" color="brand">
            {formatRecapPeriod(period)}
          </ImageText>
          {rank && <BeltIcon {...rank} width={64} />}
        </View>
        <View accessible className="flex-row items-baseline gap-2">
          <ImageText
            variant="numberDisplay"
            color="brand"
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {formatNumber(hours < 100 ? hours : Math.floor(hours))}
          </ImageText>
          <ImageText variant="numberLarge" color="brand">
            h
          </ImageText>
        </View>
        <ImageText variant="title">on the mat</ImageText>
      </View>
      <RecapCalendar recap={recap} width={size.width - 2 * padding} />
      <View className="flex-row">
        {figures.map(({ noun, value }) => (
          <Figure
            key={noun}
            label={pluralizeNoun(value, noun)}
            value={value}
            allowFontScaling={false}
          />
        ))}
      </View>
      {topSubmission && (
        <View>
          <ImageText variant="label" color="secondary">
            Most landed
          </ImageText>
          <View className="flex-row gap-1.5">
            <ImageText variant="heading" numberOfLines={1} className="shrink">
              {topSubmission.name}
            </ImageText>
            <ImageText variant="heading" className="shrink-0">
              × {topSubmission.landedCount}
            </ImageText>
          </View>
        </View>
      )}
      <ImageText variant="label">Underhook</ImageText>
    </View>
  );
}
