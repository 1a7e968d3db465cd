import type { ReactElement } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { useDependencies } from '@/context/DependenciesContext';
import { useAction } from '@/hooks/useAction';
import type { CameraState } from '@/hooks/useCameraPermission';

export function CameraUnavailableCard({ camera }: { camera: CameraState }): ReactElement {
  const { cameraPermission } = useDependencies();
  const openSettings = useAction(cameraPermission.openSettings);
  return (
    <Card>
      {camera.error ? (
        <ErrorState error={camera.error} onRetry={camera.checkStatus} />
      ) : (
        <EmptyState
          icon="camera-off-outline"
          title="Camera is off"
          message={'Allow the camera to scan tickets.\nSearch works without it.'}
        >
          {camera.status !== 'blocked' && <PillButton label="Allow camera" onPress={camera.requestAccess} />}
          <PillButton variant="outlined" label="Open settings" onPress={openSettings.run} />
        </EmptyState>
      )}
    </Card>
  );
}
