import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { TECHNIQUE_KIND_LABELS, type TechniqueKind } from '@/constants/techniques';
import { updateTechniqueNote } from '@/db/techniques/noteQueries';
import { useCustomTechniqueNames } from '@/hooks/journal/useCustomTechniqueNames';
import { useRecentNames } from '@/hooks/journal/useRecentNames';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import {
  findCatalogueTechnique,
  findKnownName,
  getTechniqueKey,
  searchTechniqueNames,
} from '@/utils/techniques/names';

import { KindChips } from './KindChips';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const MAX_RECENT_COUNT = 12;
/** The rows are not virtualised, so they mount in batches. */
const ROWS_PER_BATCH = 40;

interface TechniqueResultsProps {
  query: string;
  /** Offers only these kinds, also for a new custom name. */
  kinds: readonly TechniqueKind[];
  onSelect(name: string): void;
}

function describeTechnique(name: string, kind: TechniqueKind): string {
  const details = findCatalogueTechnique(name)?.aliases ?? ['Your own'];
  return [TECHNIQUE_KIND_LABELS[kind], ...details].join(' · ');
}

/** Lists the techniques that match `query`. A new custom name is selected once it has a kind. */
export function TechniqueResults({ query, kinds, onSelect }: TechniqueResultsProps): ReactElement {
  const { techniqueNames } = useRecentNames();
  const customNames = useCustomTechniqueNames() ?? [];
  const getKind = useTechniqueKinds();
  const [rowLimit, setRowLimit] = useState(ROWS_PER_BATCH);
  const [newName, setNewName] = useState<string | null>(null);
  const createMutation = useDatabaseMutation(updateTechniqueNote);

  function createTechnique(newKind: TechniqueKind): void {
    createMutation.mutate({ name: query, kind: newKind }, { onSuccess: () => onSelect(query) });
  }

  if (newName === query) {
    return (
      <>
        <Text variant="bodyBold">What kind of technique is “{query}”?</Text>
        <KindChips kinds={kinds} value={null} onChange={createTechnique} />
      </>
    );
  }

  const recentKeys = techniqueNames.slice(0, MAX_RECENT_COUNT).map(getTechniqueKey);
  const names = searchTechniqueNames(query, [...techniqueNames, ...customNames]).filter((name) =>
    kinds.includes(getKind(name)),
  );
  const knownName = findKnownName(query, customNames);
  const isNewName = getTechniqueKey(query) !== '' && !knownName;

  return (
    <>
      {names.slice(0, rowLimit).map((name) => (
        <ListRow
          key={name}
          aria-label={name}
          title={name}
          subtitle={describeTechnique(name, getKind(name))}
          trailing={
            recentKeys.includes(getTechniqueKey(name)) && <Badge label="Recent" color="highlight" />
          }
          onPress={() => onSelect(name)}
        />
      ))}
      {names.length > rowLimit && (
        <TextButton
          label="More techniques"
          onPress={() => setRowLimit(rowLimit + ROWS_PER_BATCH)}
        />
      )}
      {isNewName && (
        <ListRow
          title={`Use “${query}”`}
          color="brand"
          onPress={() => {
            Keyboard.dismiss();
            setNewName(query);
          }}
        />
      )}
      {!isNewName && names.length === 0 && (
        <Text color="secondary">
          {knownName
            ? `${knownName} isn’t something you can land and count.`
            : 'No techniques match.'}
        </Text>
      )}
    </>
  );
}
