import { type ReactNode, useState } from 'react';

import { NewPasswordStep } from './new-password-step';
import { RequestCodeStep } from './request-code-step';

export function ForgotPasswordScreen(): ReactNode {
  const [isCodeSent, setIsCodeSent] = useState(false);
  return isCodeSent ? (
    <NewPasswordStep onBack={() => setIsCodeSent(false)} />
  ) : (
    <RequestCodeStep onSent={() => setIsCodeSent(true)} />
  );
}
