import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useAccount } from '@/hooks/account/useAccount';
import type { AccountSwitch } from '@/hooks/account/useSignIn';
import { findPendingCodeEmail } from '@/store/codeRequestStore';

import { AccountSwitchStep } from './AccountSwitchStep';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { StackScreen } from '../ui/Screen';

type Step =
  | { name: 'email'; email?: string }
  | { name: 'code'; email: string }
  | { name: 'switch'; accountSwitch: AccountSwitch };

function getInitialStep(): Step {
  const email = findPendingCodeEmail();
  return email ? { name: 'code', email } : { name: 'email' };
}

export function SignInScreen(): ReactElement {
  const account = useAccount();
  const [step, setStep] = useState(getInitialStep);

  useEffect(() => {
    if (account.status === 'signed_in') router.dismissTo('/settings');
  }, [account.status]);

  return (
    <StackScreen title="Sign in" isForm>
      {step.name === 'email' && account.status !== 'loading' && (
        <EmailStep
          initialEmail={step.email ?? ('email' in account ? account.email : '')}
          onCodeSent={(email) => setStep({ name: 'code', email })}
        />
      )}
      {step.name === 'code' && (
        <CodeStep
          email={step.email}
          onChangeEmail={() => setStep({ name: 'email', email: step.email })}
          onAccountSwitch={(accountSwitch) => setStep({ name: 'switch', accountSwitch })}
        />
      )}
      {step.name === 'switch' && <AccountSwitchStep {...step.accountSwitch} />}
    </StackScreen>
  );
}
