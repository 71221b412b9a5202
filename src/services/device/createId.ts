import uuid from 'react-native-uuid';

/**
 * The library draws from `Math.random`, which Hermes seeds with 64 bits from the operating system.
 * That keeps the ids of different phones apart, but does not make an id a secret.
 */
export function createId(): string {
  return uuid.v4();
}
