import { useCallback, useState } from 'react';

interface KeySet {
  keys: ReadonlySet<string>;
  setKeys: (keys: ReadonlySet<string>) => void;
  toggleKey: (key: string) => void;
}

/** The state of a list of checkboxes. */
export function useKeySet(): KeySet {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const toggleKey = useCallback((key: string) => {
    setKeys((previousKeys) => {
      const nextKeys = new Set(previousKeys);
      if (!nextKeys.delete(key)) {
        nextKeys.add(key);
      }
      return nextKeys;
    });
  }, []);
  return { keys, setKeys, toggleKey };
}
