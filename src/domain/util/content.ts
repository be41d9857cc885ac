export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Compares two JSON values deeply, except for `id` fields, which differ between devices. */
export function hasSameContent(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (Array.isArray(left) && Array.isArray(right))
    return (
      left.length === right.length &&
      left.every((entry, index) => hasSameContent(entry, right[index]))
    );
  if (!isPlainObject(left) || !isPlainObject(right)) return false;
  return [...Object.keys(left), ...Object.keys(right).filter((key) => !(key in left))].every(
    (key) => key === 'id' || hasSameContent(left[key], right[key]),
  );
}
