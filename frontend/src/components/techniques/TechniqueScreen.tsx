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

  return (
    <StackScreen
      title={getCanonicalTechniqueName(summaryQuery.data?.note.name ?? name)}
      actions={
        summaryQuery.data && (
          <>
            <FocusButton note={summaryQuery.data.note} />
            <CustomTechniqueMenu summary={summaryQuery.data} />
          </>
        )
      }
    >
      <QueryView query={summaryQuery} errorTitle="Couldn’t load this technique">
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
