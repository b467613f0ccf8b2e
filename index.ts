import 'expo-router/entry';

import { beforeFirstScreen } from '@/components/shell/startUp';
import { registerWidgetTask } from '@/services/widget/widgetTask';

registerWidgetTask();
void beforeFirstScreen();
