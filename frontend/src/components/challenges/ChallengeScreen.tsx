import type { ReactElement } from 'react';

import { useChallengeProgress } from '@/hooks/challenges/useChallenges';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useToday } from '@/hooks/useToday';

import { Celebration } from './Celebration';
import { ChallengeDetail } from './ChallengeDetail';
import { ChallengeMenu } from './ChallengeMenu';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

export function ChallengeScreen({ challengeId }: { challengeId: string }): ReactElement {
  const query = useChallengeProgress(challengeId);
  const today = useToday();
  const closeScreen = useCloseScreen();

  return (
    <StackScreen
      title="Challenge"
      actions={query.data && <ChallengeMenu progress={query.data} today={today} />}
    >
      <QueryView
        query={query}
        errorTitle="Couldn’t open this challenge"
        skeleton={{ rowCount: 2, rowHeight: 200 }}
      >
        {(progress) =>
          progress ? (
            <>
              <ChallengeDetail progress={progress} today={today} />
              <Celebration progress={progress} today={today} />
            </>
          ) : (
            <EmptyState
              icon="trophy"
              color="orange"
              title="This challenge was deleted"
              action={{ label: 'Go back', onPress: closeScreen }}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
