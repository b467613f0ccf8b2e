import 'expo-router/entry';

import { registerWidgetTask } from '@/services/widget/widgetTask';

registerWidgetTask();
