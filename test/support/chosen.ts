import { services as practiceServices } from '../../dev/chosen';
import { resetClock } from '../../dev/clock';
import { testCloudCoach } from './cloudCoach';
import { onUninstall } from './device';

onUninstall(resetClock);

export const services = { ...practiceServices, cloudCoach: testCloudCoach };
