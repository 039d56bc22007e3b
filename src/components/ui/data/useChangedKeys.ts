import { useEffect, useMemo, useRef } from 'react';

// More changed rows than this are another list, such as the result of a filter.
const MAX_CHANGED_ROWS = 5;

/** Returns the keys of the rows that just arrived, or that closed the gap of a removed row. */
export function useChangedKeys(keys: string[]): Set<string> {
  const signature = keys.join('\n');
  const previousSignature = useRef(signature);
  const changedKeys = useMemo(
    () =>
      findChangedKeys(
        previousSignature.current.split('\n'),
        signature.split('\n'),
      ),
    [signature],
  );
  useEffect(() => {
    previousSignature.current = signature;
  }, [signature]);
  return changedKeys;
}

export function findChangedKeys(
  oldKeys: string[],
  newKeys: string[],
): Set<string> {
  const [oldSet, newSet] = [new Set(oldKeys), new Set(newKeys)];
  const addedKeys = newKeys.filter(key => !oldSet.has(key));
  const successorKeys = oldKeys.flatMap((key, index) =>
    newSet.has(key) ? [] : oldKeys.slice(index + 1, index + 2),
  );
  const changedKeys = [...addedKeys, ...successorKeys];
  const sharesRows = addedKeys.length < newKeys.length;
  return new Set(
    sharesRows && changedKeys.length <= MAX_CHANGED_ROWS ? changedKeys : [],
  );
}
