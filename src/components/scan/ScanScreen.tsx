import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { paywallHref } from '@/components/billing/paywallLink';
import { FixedSchemeRoute } from '@/components/ui/FixedSchemeRoute';
import { useAccess } from '@/state/access';
import { openCamera, recheckPermission, useCamera } from '@/state/scan/camera';
import { dropSession, interruptSession, useSession, viewToCapture } from '@/state/scan/session';

import { CameraProblem } from './CameraProblem';
import { LiveScan } from './LiveScan';
import { Processing } from './Processing';
import { Review } from './Review';
import { Unmeasured, Unsaved } from './ScanProblem';
import { Tips } from './Tips';

function ScanSteps(): ReactNode {
  const stage = useSession((session) => session.stage);
  const view = useSession(viewToCapture);
  const { camera, fault } = useCamera();

  useEffect(() => {
    void openCamera();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') interruptSession();
      if (state === 'active') void recheckPermission();
    });
    return () => {
      subscription.remove();
      dropSession();
    };
  }, []);

  if (stage.name === 'saved') return <Redirect href={`/result/${stage.scanId}`} />;
  if (stage.name === 'processing') return <Processing />;
  if (stage.name === 'unmeasured') return <Unmeasured failure={stage.failure} />;
  if (stage.name === 'unsaved') return <Unsaved message={stage.message} />;
  if (!view) return <Review />;
  if (fault) return <CameraProblem fault={fault} />;
  if (stage.name === 'capturing' && camera) return <LiveScan camera={camera} view={view} />;
  return (
    <Tips
      isReady={camera !== null}
      wasInterrupted={stage.name === 'tips' && stage.wasInterrupted}
    />
  );
}

export function ScanScreen(): ReactNode {
  const mayStart = useAccess('scan');
  // Saving the free scan is what uses it up, and that must not send him to the paywall.
  const isFinishing = useSession(
    ({ stage }) => stage.name === 'processing' || stage.name === 'saved',
  );
  if (!mayStart && !isFinishing) return <Redirect href={paywallHref('scan', '/scan')} />;
  return (
    <FixedSchemeRoute scheme="dark">
      <ScanSteps />
    </FixedSchemeRoute>
  );
}
