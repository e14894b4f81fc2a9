import { useEffect, useEffectEvent, useState } from 'react';

/** Calls load on mount and when reloadKey changes. Undefined before it resolves or if it rejects. */
export function useAsyncValue<Value>(
  load: () => Promise<Value>,
  reloadKey?: unknown,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  const loadValue = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (loadedValue) => isCurrent && setValue(loadedValue),
      () => isCurrent && setValue(undefined),
    );
    return () => void (isCurrent = false);
  }, [reloadKey]);

  return value;
}
