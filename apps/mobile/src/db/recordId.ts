import 'react-native-get-random-values';
import { v7 } from 'uuid';

/** Ordered by time, so new rows land at the end of their index however long the diary is. */
export function recordId(): string {
  return v7();
}
