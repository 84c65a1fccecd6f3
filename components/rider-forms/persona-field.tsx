import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PALETTES } from '@/constants/colors';
import { type Persona, PERSONAS } from '@/domain/plan/personas';
import { PERSONA_IDS } from '@/domain/rider';

import { ChoiceField } from './choice-field';
import { PERSONA_ICONS } from './wording';

function Philosophy({ persona }: { persona: Persona }): ReactNode {
  const { easyPct, moderatePct, hardPct } = persona.mix;
  const { z2, z3, z4, z5 } = PALETTES.dark;
  const isPolarized = moderatePct === 0;
  const shares = isPolarized
    ? { [z2]: easyPct, [z5]: hardPct }
    : { [z2]: easyPct, [z3]: moderatePct, [z4]: hardPct };
  return (
    <>
      <Text variant="secondary">{persona.philosophy}</Text>
      <View className="gap-1">
        <View className="flex-row gap-0.5">
          {Object.entries(shares).map(([backgroundColor, flex]) => (
            <View key={backgroundColor} className="h-2 rounded-bar" style={{ backgroundColor, flex }} />
          ))}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{easyPct}% easy</Text>
          <Text variant="caption">{isPolarized ? `Up to ${hardPct}% hard` : 'Sweet spot and threshold'}</Text>
        </View>
      </View>
    </>
  );
}

export function PersonaField(): ReactNode {
  const choices = PERSONA_IDS.map((id) => {
    const persona = PERSONAS[id];
    const children = <Philosophy persona={persona} />;
    return [id, { title: persona.name, subtitle: persona.style, icon: PERSONA_ICONS[id], children }] as const;
  });
  return <ChoiceField name="personaId" label="Coach" choices={Object.fromEntries(choices)} />;
}
