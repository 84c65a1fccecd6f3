import { onboardingAnswers } from '@/test/builders/onboarding';

export async function accountInputs() {
  const answers = onboardingAnswers({
    goal: { kind: 'event', eventName: 'Fondo', eventDate: '2027-04-11', eventType: 'race' },
  });
  return {
    fields: {
      ...answers,
      ...answers.profile,
      email: 'walker@example.com',
      password: 'a long password',
      code: '123456',
      deviceCredential: 'none',
      token: 'phone',
      platform: 'ios',
      receipt: 'none',
    },
  };
}
