import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { type AppDependencies, DependenciesContext } from '@/context/DependenciesContext';

const routeContext = require.context('./app');

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  );
}
