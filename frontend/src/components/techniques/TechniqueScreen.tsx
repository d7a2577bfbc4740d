import type { ReactElement } from 'react';

import { useCustomTechniqueNames } from '@/hooks/journal/useCustomTechniqueNames';
import { useTechniqueEntries, useTechniqueSummary } from '@/hooks/techniques/useTechniques';
import { useToday } from '@/hooks/useToday';
import { getCanonicalTechniqueName } from '@/utils/techniques/names';

import { CustomTechniqueMenu } from './CustomTechniqueMenu';
import { ExcerptCard } from './ExcerptCard';
import { FocusButton } from './FocusButton';
import { TechniqueOverview } from './TechniqueOverview';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

export function TechniqueScreen({ name }: { name: string }): ReactElement {
  const today = useToday();
  const customNames = useCustomTechniqueNames();
  const summaryQuery = useTechniqueSummary(name);
  const entriesQuery = useTechniqueEntries(name);
  // After a rename, the placeholder has the old name, and an edit to it would create that again.
  const currentSummary = summaryQuery.isPlaceholderData ? undefined : summaryQuery.data;

  return (
    <StackScreen
      title={getCanonicalTechniqueName(currentSummary?.note.name ?? name)}
      actions={
        <>
          {currentSummary && <FocusButton note={currentSummary.note} />}
          {summaryQuery.data && (
            <CustomTechniqueMenu summary={summaryQuery.data} disabled={!currentSummary} />
          )}
        </>
      }
    >
      <QueryView
        query={{
          isError: summaryQuery.isError,
          refetch: summaryQuery.refetch,
          data: currentSummary,
        }}
        errorTitle="Couldn’t load this technique"
      >
        {(summary) => (
          <List
            data={entriesQuery.data}
            renderItem={({ item }) => (
              <ExcerptCard
                entry={item}
                techniqueName={name}
                customNames={customNames}
                today={today}
              />
            )}
            keyExtractor={({ id }) => id}
            {...entriesQuery.listProps}
            ListHeaderComponent={<TechniqueOverview summary={summary} today={today} />}
            ListFooterComponent={
              <QueryView query={entriesQuery} errorTitle="Couldn’t load your sessions">
                {() => null}
              </QueryView>
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
