/** Returns a function that calls `calculate` once per distinct argument, and keeps every result. */
export function memoize<Key, Value extends object | string>(calculate: (key: Key) => Value) {
  const valuesByKey = new Map<Key, Value>();
  return (key: Key): Value => {
    const value = valuesByKey.get(key) ?? calculate(key);
    valuesByKey.set(key, value);
    return value;
  };
}
