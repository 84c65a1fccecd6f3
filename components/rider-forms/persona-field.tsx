import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ZoneShareBar } from '@/components/charts/zone-share-bar';
import { Text } from '@/components/ui/text';
import { type Persona, PERSONAS } from '@/domain/plan/personas';
import { PERSONA_IDS } from '@/domain/rider';

import { ChoiceField } from './choice-field';
import { PERSONA_ICONS } from './wording';

function Philosophy({ persona }: { persona: Persona }): ReactNode {
  const { easyPct, moderatePct, hardPct } = persona.mix;
  const isPolarized = moderatePct === 0;
  const shares = [
    { zone: 2, pct: easyPct },
    { zone: 3, pct: moderatePct },
    { zone: isPolarized ? 5 : 4, pct: hardPct },
  ] as const;
  return (
    <>
      <Text variant="secondary">{persona.philosophy}</Text>
      <View className="gap-1">
        <ZoneShareBar shares={shares} />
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
