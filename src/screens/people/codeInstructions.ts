import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { AccessCode } from '../../api/generated';

const TEXTS_BY_PURPOSE = {
  invitation: {
    title: 'Invitation code',
    validity: 'Works once, for 7 days',
    codeEntry: 'Tap “I have an invitation code”',
    secondFactorStep: { title: 'Set up two-factor', subtitle: 'With any authenticator app' },
  },
  password_reset: {
    title: 'Reset code',
    validity: 'Works once, for 1 hour',
    codeEntry: 'Tap “Forgot password?”',
    secondFactorStep: {
      title: 'Enter the 6-digit code',
      subtitle: 'From the authenticator, as usual',
    },
  },
};

/** What the recipient of a code must do, as steps and as a message to send them. */
export function getCodeInstructions({ purpose, code }: AccessCode, serverUrl: string) {
  const { title, validity, codeEntry, secondFactorStep } = TEXTS_BY_PURPOSE[purpose];
  const steps = [
    { icon: Smartphone, title: 'Open Uptower', subtitle: `Server address: ${serverUrl}` },
    { icon: KeyRound, title: codeEntry, subtitle: 'Enter the code and choose a password' },
    { icon: ShieldCheck, ...secondFactorStep },
  ];
  const shareText = [
    `Your Uptower ${title.toLowerCase()}: ${code}`,
    `${validity}.\n`,
    ...steps.map((step, index) => `${index + 1}. ${step.title}. ${step.subtitle}`),
  ].join('\n');
  return { title, validity, steps, shareText };
}
