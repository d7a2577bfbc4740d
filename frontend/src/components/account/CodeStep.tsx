import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useCountdown } from '@/hooks/account/useCountdown';
import { type AccountSwitch, useRequestCode, useVerifyCode } from '@/hooks/account/useSignIn';
import { hasErrorCode } from '@/services/api/apiError';
import { showToast } from '@/store/toastStore';
import { CODE_LENGTH, CODE_TTL_MINUTES, extractCodeDigits } from '@/utils/account/signInForm';
import { formatSeconds } from '@/utils/numberFormat';

import { AccountErrorMessage } from './AccountErrorMessage';
import { IconHeading } from './IconHeading';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { FormBody } from '../ui/FormBody';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const RESEND_DELAY_SEC = 30;
const CODE_TEXT_STYLE = { fontSize: 28, letterSpacing: 6, textAlign: 'center' } as const;

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onAccountSwitch(accountSwitch: AccountSwitch): void;
}

function isCodeRefused(error: Error | null): boolean {
  return hasErrorCode(error, 'invalid_code') || hasErrorCode(error, 'code_attempts_exhausted');
}

export function CodeStep({ email, onChangeEmail, onAccountSwitch }: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);
  const verification = useVerifyCode(email);
  const request = useRequestCode();
  const areAttemptsExhausted = hasErrorCode(verification.error, 'code_attempts_exhausted');

  function submitCode(submittedCode: string): void {
    request.reset();
    verification.mutate(submittedCode, {
      onSuccess: (accountSwitch) => accountSwitch && onAccountSwitch(accountSwitch),
      // Autofill and paste need an empty field.
      onError: (error) => isCodeRefused(error) && setCode(''),
    });
  }

  function changeCode(text: string): void {
    const digits = extractCodeDigits(text);
    if (digits === code || verification.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function resendCode(): void {
    if (request.isPending || verification.isPending) return;
    verification.reset();
    request.mutate(email, {
      onSuccess() {
        setCode('');
        restartCountdown();
        showToast('New code sent');
      },
    });
  }

  return (
    <FormBody
      footer={
        <Button
          label="Verify code"
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Card>
        <IconHeading
          icon="mail-unread"
          color="brand"
          title="Check your email"
          detail={`We sent a code to ${email}. It works for ${CODE_TTL_MINUTES} minutes.`}
        />
      </Card>
      <Field label="Six-digit code">
        <Input
          label="Six-digit code"
          value={code}
          onChangeText={changeCode}
          placeholder="······"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          isMonospaced
          isInvalid={isCodeRefused(verification.error)}
          style={CODE_TEXT_STYLE}
        />
        <AccountErrorMessage error={verification.error ?? request.error} />
      </Field>
      <View className="flex-row flex-wrap items-center justify-between">
        {remainingSec > 0 && !areAttemptsExhausted ? (
          <Text variant="caption" color="secondary" className="px-2">
            Resend in {formatSeconds(remainingSec)}
          </Text>
        ) : (
          <TextButton label="Resend code" onPress={resendCode} />
        )}
        <TextButton label="Change email" onPress={onChangeEmail} />
      </View>
    </FormBody>
  );
}
