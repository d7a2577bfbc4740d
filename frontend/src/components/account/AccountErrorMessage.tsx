import type { ReactElement } from 'react';

import { describeAccountError } from '@/hooks/account/errorMessages';

import { FieldError } from '../ui/Field';

export function AccountErrorMessage({ error }: { error: Error | null }): ReactElement | null {
  return error && <FieldError message={describeAccountError(error)} />;
}
