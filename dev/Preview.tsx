import { App } from '@/App';
import { type ReactElement, Suspense, use } from 'react';
import { ControlPanel } from './ControlPanel';
import type { PreviewEnvironment } from './previewEnvironment';

interface PreviewProps {
  environment: Promise<PreviewEnvironment>;
}

function LoadedPreview({ environment }: PreviewProps): ReactElement {
  const { dependencies, controls } = use(environment);
  return (
    <>
      <div className="phone">
        <App dependencies={dependencies} />
      </div>
      <ControlPanel controls={controls} />
    </>
  );
}

export function Preview({ environment }: PreviewProps): ReactElement {
  return (
    <div className="preview">
      <Suspense
        fallback={
          <div className="phone">
            <p>Preparing demo data…</p>
          </div>
        }
      >
        <LoadedPreview environment={environment} />
      </Suspense>
    </div>
  );
}
