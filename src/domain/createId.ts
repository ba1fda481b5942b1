import uuid from 'react-native-uuid';

/** The library uses `Math.random`, so the result identifies a record but is no secret. */
export function createId(): string {
  return uuid.v4();
}
