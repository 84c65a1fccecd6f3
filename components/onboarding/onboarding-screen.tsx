import { type ReactNode, useEffect, useState } from 'react';

import { useAccount } from '@/hooks/use-account';

import { type Draft, forgetDraft, readDraft } from './draft';
import { FirstPlan } from './first-plan';
import { Questions } from './questions';

export function OnboardingScreen(): ReactNode {
  const { id, profile } = useAccount();
  const isAnswered = profile !== null;
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    if (isAnswered) void forgetDraft(id);
    else void readDraft(id).then(setDraft);
  }, [id, isAnswered]);

  if (isAnswered) return <FirstPlan personaId={profile.personaId} />;
  return draft && <Questions draft={draft} />;
}
