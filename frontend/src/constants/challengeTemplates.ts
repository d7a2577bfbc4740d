import type { ColorName } from './theme';

export const CHALLENGE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type ChallengeLevel = (typeof CHALLENGE_LEVELS)[number];

export const CHALLENGE_LEVEL_LABELS: Record<ChallengeLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const CHALLENGE_LEVEL_COLORS: Record<ChallengeLevel, ColorName> = {
  beginner: 'highlight',
  intermediate: 'purple',
  advanced: 'pink',
};

export interface ChallengeTemplate {
  title: string;
  /** A submission's name in the technique catalogue. */
  technique: string;
  targetCount: number;
  days: number;
  tip: string;
}

export const CHALLENGE_TEMPLATES: Record<ChallengeLevel, ChallengeTemplate[]> = {
  beginner: [
    {
      title: 'First taps',
      technique: 'Armbar',
      targetCount: 3,
      days: 14,
      tip: 'Pinch your knees and keep their thumb pointing up before you lift your hips.',
    },
    {
      title: 'Heavy top',
      technique: 'Americana',
      targetCount: 5,
      days: 30,
      tip: 'Pin the wrist, draw the elbow to their ribs, and only then lift it.',
    },
    {
      title: 'Backpack',
      technique: 'Rear naked choke',
      targetCount: 5,
      days: 30,
      tip: 'Chest to back first. Win the hand fight and the neck opens by itself.',
    },
    {
      title: 'Old school',
      technique: 'Cross collar choke',
      targetCount: 5,
      days: 30,
      tip: 'The first grip decides it: reach deep, behind the neck.',
    },
  ],
  intermediate: [
    {
      title: 'Arm collector',
      technique: 'Armbar',
      targetCount: 10,
      days: 30,
      tip: 'Hunt it from guard, mount and the back. Control the elbow, not the wrist.',
    },
    {
      title: 'Cut the angle',
      technique: 'Triangle',
      targetCount: 10,
      days: 30,
      tip: 'Break their posture, then turn until you can look into their ear.',
    },
    {
      title: 'Kimura trap',
      technique: 'Kimura',
      targetCount: 15,
      days: 45,
      tip: 'Keep the grip through the scramble. If they defend, sweep or take the back.',
    },
    {
      title: 'Neck hunter',
      technique: 'Guillotine',
      targetCount: 15,
      days: 45,
      tip: 'Snap down, take the chin, and curl in instead of arching back.',
    },
  ],
  advanced: [
    {
      title: 'Long arms',
      technique: 'D’Arce choke',
      targetCount: 20,
      days: 60,
      tip: 'Let them have the underhook, then thread your arm shoulder deep.',
    },
    {
      title: 'Shoulder season',
      technique: 'Omoplata',
      targetCount: 15,
      days: 60,
      tip: 'Hold the hips to stop the roll, and flatten them before you sit up.',
    },
    {
      title: 'Leg day',
      technique: 'Heel hook',
      targetCount: 25,
      days: 90,
      tip: 'Agree on it first. Control the knee line, then catch and release.',
    },
    {
      title: 'The hundred',
      technique: 'Rear naked choke',
      targetCount: 100,
      days: 180,
      tip: 'Finish on both sides, and against partners who know it is coming.',
    },
  ],
};
