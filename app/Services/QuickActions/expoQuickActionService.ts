import * as QuickActions from 'expo-quick-actions';

import type { QuickActionService } from './QuickActionService';

const ADD_SHIFT_ACTION = { id: 'addShift', title: 'Add shift', icon: 'add' };

export function createExpoQuickActionService(): QuickActionService {
  let isLaunchActionPending = QuickActions.initial?.id === ADD_SHIFT_ACTION.id;
  void QuickActions.setItems([ADD_SHIFT_ACTION]);

  return {
    onAddShift(listener) {
      if (isLaunchActionPending) listener();
      isLaunchActionPending = false;
      const subscription = QuickActions.addListener(({ id }) => {
        if (id === ADD_SHIFT_ACTION.id) listener();
      });
      return () => subscription.remove();
    },
  };
}
