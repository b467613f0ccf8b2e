import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { paywallHref } from '@/components/billing/paywallLink';
import { FixedSchemeRoute } from '@/components/ui/FixedSchemeRoute';
import { useAccess } from '@/state/access';
import { openCamera, recheckPermission, useCamera } from '@/state/scan/camera';
import {
  interruptSession,
  isFinishing,
  leaveSession,
  useSession,
  viewToCapture,
} from '@/state/scan/session';

import { CameraProblem } from './CameraProblem';
import { LeaveGuard } from './LeaveGuard';
import { LiveScan } from './LiveScan';
import { Processing } from './Processing';
import { Review } from './Review';
import { Refused, Unsaved } from './ScanProblem';
import { Tips } from './Tips';

function ScanSteps(): ReactNode {
  const stage = useSession((session) => session.stage);
  const view = useSession(viewToCapture);
  const { camera, fault } = useCamera();
  const mayScan = useAccess('scan');

  useEffect(() => {
    void openCamera();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') interruptSession();
      if (state === 'active') void recheckPermission();
    });
    return () => {
      subscription.remove();
      leaveSession();
    };
  }, []);

  if (stage.name === 'saved') return <Redirect href={`/result/${stage.scanId}`} />;
  if (stage.name === 'processing') return <Processing />;
  if (stage.name === 'refused') return <Refused retake={stage.retake} />;
  if (stage.name === 'unsaved' && mayScan) return <Unsaved message={stage.message} />;
  if (!view) return <Review />;
  if (fault) return <CameraProblem fault={fault} />;
  if (stage.name === 'capturing' && camera) return <LiveScan view={view} />;
  return (
    <Tips
      isReady={camera !== null}
      wasInterrupted={stage.name === 'tips' && stage.wasInterrupted}
    />
  );
}

export function ScanScreen(): ReactNode {
  const mayStart = useAccess('scan');
  const hasBegun = useSession(({ stage }) => stage.name !== 'tips');
  const isGuarded = !useSession(isFinishing);
  // Once he has begun, a plan that ends locks Review and costs him no views.
  if (!mayStart && !hasBegun) return <Redirect href={paywallHref('scan', '/scan')} />;
  return (
    <FixedSchemeRoute scheme="dark">
      <ScanSteps />
      {isGuarded && <LeaveGuard />}
    </FixedSchemeRoute>
  );
}
