import { useEffect, useEffectEvent, useState } from 'react';

/** Calls loadValue on mount and when reloadKey changes. Undefined before it resolves or if it rejects. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
  reloadKey?: unknown,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  const runLoad = useEffectEvent(loadValue);

  useEffect(() => {
    let isCurrent = true;
    runLoad().then(
      (loadedValue) => isCurrent && setValue(loadedValue),
      () => isCurrent && setValue(undefined),
    );
    return () => {
      isCurrent = false;
    };
  }, [reloadKey]);

  return value;
}
