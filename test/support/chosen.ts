import { services as practiceServices } from '../../dev/chosen';
import { testCloudCoach } from './cloudCoach';

export const services = { ...practiceServices, cloudCoach: testCloudCoach };
