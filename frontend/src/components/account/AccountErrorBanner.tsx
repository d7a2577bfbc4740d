import type { ReactElement } from 'react';

import { describeAccountError } from '@/hooks/account/errorMessages';

import { Banner } from '../ui/Banner';

export function AccountErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  if (!error) return null;
  return <Banner icon="alert-circle" color="destructive" message={describeAccountError(error)} />;
}
