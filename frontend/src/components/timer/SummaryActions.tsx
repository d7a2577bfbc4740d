import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useMissingRunRecords } from '@/hooks/timer/useMissingRunRecords';
import { buildRunEntryPrefill } from '@/utils/timer/runSummary';
import type { TimerRun } from '@/utils/timer/timerRun';

import { PressGuard } from './PressGuard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface SummaryActionsProps {
  run: TimerRun;
  onDismiss(): void;
}

/** Offers each record that a finished `run` still lacks. Opening a form keeps the run. */
export function SummaryActions({ run, onDismiss }: SummaryActionsProps): ReactElement {
  const { data, isError, refetch } = useMissingRunRecords(run);
  const [isConfirmingDismissal, setIsConfirmingDismissal] = useState(false);
  const untaughtClassId = data?.isTaughtClassMissing ? run.lesson?.classId : null;
  const isLogged = data?.isEntryMissing === false;

  return (
    <PressGuard className="gap-2">
      {isError && (
        <Banner
          icon="alert-circle"
          color="destructive"
          message="Couldn’t open your journal"
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {untaughtClassId ? (
        <Button
          label="Mark taught"
          icon="checkmark"
          onPress={() =>
            router.replace({ pathname: '/coach/taught/[id]', params: { id: untaughtClassId } })
          }
        />
      ) : null}
      {data?.isEntryMissing && (
        <Button
          label="Log this session"
          icon="book"
          variant={untaughtClassId ? 'secondary' : 'primary'}
          onPress={() =>
            router.replace({ pathname: '/entry/new', params: buildRunEntryPrefill(run) })
          }
        />
      )}
      <Button
        label="Done"
        variant="secondary"
        onPress={isLogged ? onDismiss : () => setIsConfirmingDismissal(true)}
      />
      <ConfirmSheet
        title="Close without logging?"
        message="These rounds won’t be in your journal."
        confirmLabel="Don’t log"
        isVisible={isConfirmingDismissal}
        onClose={() => setIsConfirmingDismissal(false)}
        onConfirm={onDismiss}
      />
    </PressGuard>
  );
}
