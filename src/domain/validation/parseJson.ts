const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

/** Returns `undefined`, which JSON cannot represent, when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch {
    return undefined;
  }
}
