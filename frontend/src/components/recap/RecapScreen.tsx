import { Image } from 'expo-image';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Recap } from '@/db/recap/recapQueries';
import { useRecap, useRecapSharing } from '@/hooks/recap/useRecap';
import { useToday } from '@/hooks/useToday';
import type { Option } from '@/utils/options';
import {
  addRecapPeriods,
  formatRecapPeriod,
  getRecapRange,
  type RecapPeriod,
} from '@/utils/recap/recapPeriod';

import { RecapCard } from './RecapCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { SegmentedControl } from '../ui/SegmentedControl';

const UNIT_OPTIONS: Option<RecapPeriod['unit']>[] = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

function ShareableRecap({ recap }: { recap: Recap }): ReactElement {
  const cardRef = useRef<View>(null);
  const { shareRecap, isSharing, imageUri } = useRecapSharing(cardRef);
  return (
    <>
      <ScrollView contentContainerClassName="items-center">
        <View className="overflow-hidden rounded-card border-2 border-border">
          <RecapCard ref={cardRef} recap={recap} />
          {/* A failed capture can be blank, so the user sees the image that is being shared. */}
          {imageUri ? (
            <Image source={imageUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          ) : null}
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button
          icon="share-outline"
          label="Share image"
          isLoading={isSharing}
          onPress={() => shareRecap(recap.period)}
        />
      </ScreenFooter>
    </>
  );
}

export function RecapScreen({ initialPeriod }: { initialPeriod: RecapPeriod }): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod);
  const query = useRecap(period);

  return (
    <StackScreen
      title="Recap"
      actions={
        <>
          <IconButton
            icon="caret-back"
            label={`Previous ${period.unit}`}
            onPress={() => setPeriod(addRecapPeriods(period, -1, today))}
          />
          <IconButton
            icon="caret-forward"
            label={`Next ${period.unit}`}
            disabled={getRecapRange(period).endDay >= today}
            onPress={() => setPeriod(addRecapPeriods(period, 1, today))}
          />
        </>
      }
    >
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS}
        value={period.unit}
        onChange={(unit) => setPeriod({ ...period, unit })}
      />
      <QueryView
        query={query}
        errorTitle="Couldn’t load your recap"
        skeleton={{ rowCount: 1, rowHeight: 400 }}
      >
        {(recap) =>
          recap.sessionCount > 0 ? (
            <ShareableRecap recap={recap} />
          ) : (
            <EmptyState
              icon="calendar"
              title={`No sessions in ${formatRecapPeriod(recap.period)}`}
              action={{ label: 'Log a session', onPress: () => router.navigate('/entry/new') }}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
