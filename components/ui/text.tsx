import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_DISPLAY_SCALE } from '@/constants/typography';
import { keepFiguresWhole } from '@/lib/format/facts';

const WEIGHTS = { medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

/** The colours with enough contrast for text. */
const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  accent: 'text-accent',
  onInk: 'text-onInk',
  good: 'text-good',
  caution: 'text-caution',
  bad: 'text-bad',
  ctl: 'text-ctl',
  tsb: 'text-tsb',
};

export type Tone = keyof typeof TONES;
type Weight = keyof typeof WEIGHTS;

interface Look {
  size: string;
  weight: Weight;
  tone: Tone;
  maxScale?: number;
}

const VARIANTS = {
  hero: { size: 'text-hero', weight: 'bold', tone: 'ink', maxScale: MAX_DISPLAY_SCALE },
  headline: {
    size: 'text-headline tracking-[-0.4px]',
    weight: 'bold',
    tone: 'ink',
    maxScale: MAX_DISPLAY_SCALE,
  },
  title: { size: 'text-title tracking-[-0.2px]', weight: 'bold', tone: 'ink', maxScale: MAX_DISPLAY_SCALE },
  stat: { size: 'text-stat', weight: 'bold', tone: 'ink', maxScale: MAX_DISPLAY_SCALE },
  button: { size: 'text-button', weight: 'bold', tone: 'ink' },
  rowTitle: { size: 'text-body', weight: 'bold', tone: 'ink' },
  label: { size: 'text-caption uppercase tracking-[0.5px]', weight: 'bold', tone: 'muted' },
  body: { size: 'text-body', weight: 'medium', tone: 'ink' },
  secondary: { size: 'text-secondary', weight: 'medium', tone: 'soft' },
  caption: { size: 'text-caption', weight: 'medium', tone: 'muted' },
  chip: { size: 'text-caption', weight: 'semibold', tone: 'soft' },
  axis: { size: 'text-axis', weight: 'semibold', tone: 'muted', maxScale: MAX_DISPLAY_SCALE },
} satisfies Record<string, Look>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: Weight;
  /** Figures of equal width, for columns. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  tabular,
  className = '',
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const look: Look = VARIANTS[variant];
  return (
    <NativeText
      className={`${look.size} ${WEIGHTS[weight ?? look.weight]} ${TONES[tone ?? look.tone]} ${className}`}
      style={[tabular && { fontVariant: ['tabular-nums'] }, style]}
      maxFontSizeMultiplier={look.maxScale}
      {...props}
    >
      {typeof children === 'string' ? keepFiguresWhole(children) : children}
    </NativeText>
  );
}
