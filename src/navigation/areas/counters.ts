import { CounterFormScreen } from '@/screens/counters/CounterFormScreen';
import { CounterScreen } from '@/screens/counters/CounterScreen';
import { ReminderFormScreen } from '@/screens/counters/ReminderFormScreen';
import { RemindersScreen } from '@/screens/counters/RemindersScreen';
import { RepeatFormScreen } from '@/screens/counters/RepeatFormScreen';

import type { AppArea } from '../types';

/** Every route acts on the project's active counter. A form without an id creates a record. */
export type CountersParamList = {
  Counter: { projectId: number; projectName: string; patternId?: number };
  CounterForm: { projectId: number; isNew: boolean };
  RepeatForm: { projectId: number; repeatId?: string };
  Reminders: { projectId: number };
  ReminderForm: { projectId: number; reminderId?: string };
};

export const countersArea: AppArea = {
  screens: {
    Counter: { component: CounterScreen },
    CounterForm: { component: CounterFormScreen },
    RepeatForm: { component: RepeatFormScreen },
    Reminders: { component: RemindersScreen },
    ReminderForm: { component: ReminderFormScreen },
  },
};
