import { useState, type ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { hasAccess } from '@/state/access';
import {
  consentToCloud,
  isCloudInBuild,
  NOT_IN_BUILD,
  turnCloudOff,
  turnCloudOn,
} from '@/state/coach/cloud';
import { useSettings } from '@/state/settings';
import { reportFailure, showToast } from '@/state/toast';

import { ConsentSheet } from './ConsentSheet';

const NOT_TURNED_ON = 'Cloud Coach could not be turned on.';

/** What the mode chip and the Settings switch both do. Render `consentSheet` beside the control. */
export function useCloudSwitch(): { switchCloud: (on: boolean) => void; consentSheet: ReactNode } {
  const [isAskingConsent, setAskingConsent] = useState(false);

  function switchCloud(on: boolean): void {
    if (!on) reportFailure(turnCloudOff(), 'Cloud Coach could not be turned off.');
    else if (!isCloudInBuild()) showToast(NOT_IN_BUILD);
    else if (!hasAccess('askCoach')) openPaywall('coach');
    else if (!useSettings.getState().cloudConsentAt) setAskingConsent(true);
    else reportFailure(turnCloudOn(), NOT_TURNED_ON);
  }

  function agree(): void {
    setAskingConsent(false);
    reportFailure(consentToCloud(), NOT_TURNED_ON);
  }

  return {
    switchCloud,
    consentSheet: isAskingConsent && (
      <ConsentSheet onAgree={agree} onClose={() => setAskingConsent(false)} />
    ),
  };
}
