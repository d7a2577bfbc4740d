import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';

const DURATION_MS = 2000;
const PARTICLE_COLORS = [COLORS.brand, COLORS.orange, COLORS.highlight, COLORS.pink, COLORS.purple];
const PARTICLES_PER_COLOR = 8;
// Distances are fractions of the window, and time is a fraction of DURATION_MS.
const GRAVITY = 3;

interface Particle {
  color: string;
  velocityX: number;
  velocityY: number;
  rotationDeg: number;
}

function getRandomNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

function createParticles(): Particle[] {
  return PARTICLE_COLORS.flatMap((color) =>
    Array.from({ length: PARTICLES_PER_COLOR }, () => ({
      color,
      velocityX: getRandomNumber(-0.9, 0.9),
      velocityY: getRandomNumber(-1.5, -0.4),
      rotationDeg: getRandomNumber(-900, 900),
    })),
  );
}

interface ParticleViewProps {
  particle: Particle;
  elapsedFraction: SharedValue<number>;
}

function ParticleView({ particle, elapsedFraction }: ParticleViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const animatedStyle = useAnimatedStyle(() => {
    const time = elapsedFraction.get();
    return {
      opacity: 1 - time ** 4,
      transform: [
        { translateX: width * particle.velocityX * time },
        { translateY: height * (particle.velocityY * time + (GRAVITY * time ** 2) / 2) },
        { rotate: `${particle.rotationDeg * time}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.particle, { backgroundColor: particle.color }, animatedStyle]} />
  );
}

/** A full-screen animation that runs once on the UI thread and receives no pointer events. */
export const Confetti = memo(function Confetti(): ReactElement {
  const [particles] = useState(createParticles);
  const elapsedFraction = useSharedValue(0);

  useEffect(() => {
    elapsedFraction.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [elapsedFraction]);

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {particles.map((particle, index) => (
        <ParticleView key={index} particle={particle} elapsedFraction={elapsedFraction} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    left: '50%',
    top: '38%',
    width: 8,
    height: 14,
    borderRadius: 2,
  },
});
