import type { ReactElement } from 'react';

import { TECHNIQUE_KIND_LABELS, type TechniqueKind } from '@/constants/techniques';
import { useRecentNames } from '@/hooks/journal/useRecentNames';
import {
  findCatalogueTechnique,
  getTechniqueKey,
  searchTechniqueNames,
} from '@/utils/techniques/names';

import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

const MAX_RECENT_COUNT = 12;

interface TechniqueResultsProps {
  query: string;
  kind: TechniqueKind | null;
  onSelect(name: string): void;
}

function describeTechnique(name: string): string {
  const technique = findCatalogueTechnique(name);
  if (!technique) return 'Your own';
  return [TECHNIQUE_KIND_LABELS[technique.kind], ...technique.aliases].join(' · ');
}

export function TechniqueResults({ query, kind, onSelect }: TechniqueResultsProps): ReactElement {
  const { techniqueNames } = useRecentNames();
  const recentKeys = techniqueNames.slice(0, MAX_RECENT_COUNT).map(getTechniqueKey);
  const names = searchTechniqueNames(query, techniqueNames).filter(
    (name) => kind === null || (findCatalogueTechnique(name)?.kind ?? kind) === kind,
  );
  const isQueryListed = names.some((name) => getTechniqueKey(name) === getTechniqueKey(query));

  return (
    <>
      {names.map((name) => (
        <ListRow
          key={name}
          aria-label={name}
          title={name}
          subtitle={describeTechnique(name)}
          trailing={
            recentKeys.includes(getTechniqueKey(name)) && <Badge label="Recent" color="highlight" />
          }
          onPress={() => onSelect(name)}
        />
      ))}
      {query !== '' && !isQueryListed && (
        <ListRow title={`Use “${query}”`} color="brand" onPress={() => onSelect(query)} />
      )}
    </>
  );
}
