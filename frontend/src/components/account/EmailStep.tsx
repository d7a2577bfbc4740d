import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useRequestCode } from '@/hooks/account/useSignIn';
import { hasErrorCode } from '@/services/api/apiError';
import { emailFormSchema } from '@/utils/account/signInForm';

import { AccountErrorMessage } from './AccountErrorMessage';
import { IconHeading } from './IconHeading';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormBody } from '../ui/FormBody';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useRequestCode();
  const submitEmail = handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <FormBody
      footer={<Button label="Send code" isLoading={request.isPending} onPress={submitEmail} />}
    >
      <Card>
        <IconHeading
          icon="cloud-upload"
          color="brand"
          title="Keep your mat time safe"
          detail="Back up everything you log, and get it all back on any phone. It’s free."
        />
      </Card>
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <AccountErrorMessage error={request.error} />
      {request.isError && hasErrorCode(request.error, 'rate_limited') && (
        <TextButton label="I already have a code" onPress={() => onCodeSent(request.variables)} />
      )}
      <Text variant="caption" color="secondary">
        No password: we email you a six-digit code. If you’re new, this creates your account.
      </Text>
    </FormBody>
  );
}
