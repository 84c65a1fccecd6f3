import { type ReactNode, useState } from 'react';

import { NewPasswordStep } from './new-password-step';
import { RequestCodeStep } from './request-code-step';

export function ForgotPasswordScreen(): ReactNode {
  const [code, setCode] = useState<'sent' | 'held' | null>(null);
  return code ? (
    <NewPasswordStep isJustSent={code === 'sent'} onBack={() => setCode(null)} />
  ) : (
    <RequestCodeStep onNext={setCode} />
  );
}
