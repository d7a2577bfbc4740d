import type { ReactElement } from 'react';

import { useAccountService } from '@/hooks/account/useAccount';
import {
  useBackupStatus,
  useBackupSummary,
  useSyncActivity,
} from '@/hooks/account/useBackupStatus';
import { listBackupProblems } from '@/utils/account/backupProblems';
import { type BackupStatus, isRestoreIncomplete } from '@/utils/account/backupStatus';
import { formatCount } from '@/utils/numberFormat';

import { IconHeading, type IconHeadingProps } from './IconHeading';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorState } from '../ui/ErrorState';
import { ProgressBar } from '../ui/ProgressBar';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const CARD_HEIGHT = 144;

const ICON_BY_KIND: Record<BackupStatus['kind'], Pick<IconHeadingProps, 'icon' | 'color'>> = {
  running: { icon: 'sync', color: 'highlight' },
  waiting: { icon: 'cloud-upload', color: 'highlight' },
  complete: { icon: 'cloud-done', color: 'brand' },
  incomplete: { icon: 'cloud-offline', color: 'warning' },
};

export function BackupCard(): ReactElement {
  const accountService = useAccountService();
  const { progress, failure } = useSyncActivity();
  const { data: summary, isError, refetch } = useBackupSummary();
  const status = useBackupStatus();

  if (isError) return <ErrorState title="Couldn’t load backup status" onRetry={() => refetch()} />;
  if (!summary || !status) return <Skeleton rowCount={1} rowHeight={CARD_HEIGHT} />;

  const missingImageCount = summary.imageCounts.not_on_server ?? 0;
  return (
    <Card>
      <IconHeading {...ICON_BY_KIND[status.kind]} title={status.title} detail={status.detail} />
      {progress && progress.phase !== 'records' && progress.totalCount > 1 && (
        <ProgressBar
          label={status.title}
          value={progress.completedCount}
          max={progress.totalCount}
          color="highlight"
        />
      )}
      {listBackupProblems(summary, failure).map((message) => (
        <Banner key={message} icon="warning" message={message} />
      ))}
      {missingImageCount > 0 && (
        <Banner
          icon="image"
          color="highlight"
          message={`Waiting for ${formatCount(missingImageCount, 'photo')} that another phone hasn’t backed up yet.`}
        />
      )}
      <Button
        label={!progress && isRestoreIncomplete(summary) ? 'Continue restoring' : 'Back up now'}
        variant="secondary"
        isCompact
        isLoading={progress?.phase === 'records'}
        onPress={accountService.backUpNow}
      />
      <Text variant="caption" color="secondary">
        The channels you follow aren’t backed up. They stay on this phone.
      </Text>
    </Card>
  );
}
