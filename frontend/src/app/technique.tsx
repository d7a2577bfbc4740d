import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TechniqueScreen } from '@/components/techniques/TechniqueScreen';
import { techniqueFormSchema } from '@/utils/techniques/techniqueForm';

export default function TechniqueRoute(): ReactElement {
  const { data: params } = techniqueFormSchema.safeParse(useLocalSearchParams());
  return params ? <TechniqueScreen name={params.name} /> : <Redirect href="/techniques" />;
}
