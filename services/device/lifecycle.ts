import { AppState } from 'react-native';

import type { AppLifecycle } from '../system';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS also reports 'inactive', for example behind a permission prompt, which is ignored.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
