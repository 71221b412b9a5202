import { BYTE_ORDER_MARK } from '../../utils/text';

/** Returns `undefined`, which JSON cannot represent, when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
  } catch {
    return undefined;
  }
}
