import { createContext, useContext } from 'react';
import type { CameraPermission, Scanner, ViewCapture } from '@/device/viewTypes';
import type { Dependencies } from '@/services/dependencies';

export interface AppDependencies extends Dependencies {
  Scanner: Scanner;
  cameraPermission: CameraPermission;
  viewCapture: ViewCapture;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
