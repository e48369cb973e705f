import { bandOf, SENTIMENT_BANDS } from '@satlight/core/sentiment';
import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import {
  Circle,
  Defs,
  LinearGradient as SvgGradient,
  Path,
  Stop,
  Svg,
  Text as SvgText,
} from 'react-native-svg';

import { Text, useEased } from '@/components/ui';
import { fonts } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// The dial is drawn once in these units, and scales to the width that it is given.
const [WIDTH, HEIGHT] = [240, 134];
const [CENTRE, RADIUS] = [120, 104];
const ARC = `M${CENTRE - RADIUS} ${CENTRE}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;
const SCALE_BAR = { height: 4, borderRadius: 2 };

function Dial({ score }) {
  const { colors, gradients } = useTheme();
  const id = useId();
  const angle = useEased((Math.PI * score) / 100);
  const knob = useAnimatedProps(() => ({
    cx: CENTRE - RADIUS * Math.cos(angle.get()),
    cy: CENTRE - RADIUS * Math.sin(angle.get()),
  }));

  return (
    <Svg width="100%" height="100%" viewBox={`0 1 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <SvgGradient id={id}>
          {gradients.gauge.map((color, index, { length }) => (
            <Stop key={color} offset={index / (length - 1)} stopColor={color} />
          ))}
        </SvgGradient>
      </Defs>
      <Path d={ARC} fill="none" stroke={`url(#${id})`} strokeWidth={19} strokeLinecap="round" />
      <AnimatedCircle
        animatedProps={knob}
        r={13}
        fill={colors.card}
        stroke={colors.ink}
        strokeWidth={3.5}
      />
      <SvgText
        x={CENTRE}
        y={CENTRE - 2}
        textAnchor="middle"
        fill={colors.ink}
        fontFamily={fonts.heavy}
        fontSize={54}
      >
        {format.number(score)}
      </SvgText>
    </Svg>
  );
}

function BandScale({ band }) {
  const { gradients } = useTheme();
  return (
    <View className="mt-2 gap-1.5 self-stretch">
      <LinearGradient colors={gradients.gauge} start={[0, 0]} end={[1, 0]} style={SCALE_BAR} />
      <View className="flex-row">
        {SENTIMENT_BANDS.map(({ label }) => (
          <Text
            key={label}
            variant="caption"
            className="flex-1 text-center"
            maxFontSizeMultiplier={1.1}
            {...(label === band && { weight: 'heavy', tone: 'ink' })}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** A 0–100 score and its band, as wide as its parent up to `maxWidth`. `legend` names every band. */
export function SentimentGauge({ score, maxWidth = 250, legend }) {
  const band = bandOf(score);
  return (
    <View
      accessible
      role="img"
      aria-label={`Sentiment ${score} of 100, ${band}`}
      className="w-full items-center"
    >
      <View className="w-full" style={{ maxWidth }}>
        <View style={{ aspectRatio: WIDTH / HEIGHT }}>
          <Dial score={score} />
        </View>
      </View>
      <Text variant={legend ? 'title' : 'body'} weight="heavy">
        {band}
      </Text>
      {legend && <BandScale band={band} />}
    </View>
  );
}
