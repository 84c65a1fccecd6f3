import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stat } from '@/components/ui/stat';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { formatSigned, formatWhole } from '@/lib/format/numbers';

import { GLOSSARY } from './glossary';
import { GlossaryButton } from './glossary-button';

const MEASURES = [
  { key: 'ctl', term: 'CTL', format: formatWhole },
  { key: 'atl', term: 'ATL', format: formatWhole },
  { key: 'tsb', term: 'TSB', format: formatSigned },
] as const;

/** Fitness, fatigue and form, which double as a chart's legend, and the way to their meaning. */
export function FitnessTrio({ load }: { load: { ctl: number; atl: number; tsb: number } }): ReactNode {
  return (
    <View className="flex-row items-start">
      <View className="flex-1 flex-row flex-wrap gap-2">
        {MEASURES.map(({ key, term, format }) => (
          <View key={key} accessible className="min-w-[30%] grow">
            <View className="flex-row items-center gap-2">
              <Swatch color={key} />
              <Text variant="caption" tone="soft">
                {GLOSSARY[term].name}
              </Text>
            </View>
            <Stat size="title" value={format(load[key])} unit={term} />
          </View>
        ))}
      </View>
      <GlossaryButton terms={['CTL', 'ATL', 'TSB']} />
    </View>
  );
}
