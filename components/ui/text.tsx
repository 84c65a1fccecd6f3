import { compact } from 'es-toolkit';
import { Children, createContext, type ReactNode, use } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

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

/** How far system text size may enlarge the text inside. Pinned bars set it, to leave room for what scrolls. */
export const MaxTextScale = createContext<number | undefined>(undefined);

/** Text that may grow freely gets more lines with it, so that as much of a name shows at any size. */
function linesFor(lines: number | undefined): number | undefined {
  return lines && lines > 1 ? Math.max(lines, Math.round(lines * PixelRatio.getFontScale())) : lines;
}

function wholeFigures(child: ReactNode): ReactNode {
  return typeof child === 'string' ? keepFiguresWhole(child) : child;
}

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
  maxFontSizeMultiplier,
  numberOfLines,
  children,
  ...props
}: TextProps): ReactNode {
  const look: Look = VARIANTS[variant];
  const limits = compact([look.maxScale, use(MaxTextScale), maxFontSizeMultiplier]);
  const maxScale = limits.length > 0 ? Math.min(...limits) : undefined;
  return (
    <NativeText
      className={`${look.size} ${WEIGHTS[weight ?? look.weight]} ${TONES[tone ?? look.tone]} ${className}`}
      style={[tabular && { fontVariant: ['tabular-nums'] }, style]}
      maxFontSizeMultiplier={maxScale}
      numberOfLines={maxScale ? numberOfLines : linesFor(numberOfLines)}
      {...props}
    >
      {Array.isArray(children) ? Children.map(children, wholeFigures) : wholeFigures(children)}
    </NativeText>
  );
}
