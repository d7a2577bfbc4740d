import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { APP_VERSION } from '@/constants/about';
import { useShareDiagnostics } from '@/hooks/useShareDiagnostics';

import { PolicyLinks } from './PolicyLinks';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

export function AboutSettings(): ReactElement {
  const shareDiagnostics = useShareDiagnostics();
  return (
    <>
      <SectionHeader title="About" />
      <Card>
        <ListRow
          title="Privacy policy"
          subtitle="What is stored, and who sees it"
          leading={<IconTile icon="shield-checkmark-outline" color="brand" />}
          trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
          onPress={() => router.navigate('/privacy')}
        />
        <PolicyLinks />
        <ListRow
          title="Share diagnostics"
          subtitle="Recent errors, nothing you wrote"
          leading={<IconTile icon="pulse" color="highlight" />}
          onPress={shareDiagnostics}
        />
      </Card>
      <Text variant="caption" color="secondary" className="text-center">
        Underhook {APP_VERSION}
      </Text>
    </>
  );
}
