import type { Grandchild } from './portfolio';

export function getColorIndex(grandchildren: Grandchild[], { id, colorIndex }: Grandchild): number {
  return (
    colorIndex ??
    Math.max(
      grandchildren.findIndex((grandchild) => grandchild.id === id),
      0,
    )
  );
}

/** Returns `preferredIndex` unless a grandchild has it, or else the lowest index that none has. */
export function findUnusedColorIndex(grandchildren: Grandchild[], preferredIndex = 0): number {
  const usedIndexes = grandchildren.map((grandchild) => getColorIndex(grandchildren, grandchild));
  return (
    [preferredIndex, ...usedIndexes.keys()].find((index) => !usedIndexes.includes(index)) ??
    usedIndexes.length
  );
}

/** `colorIndex` is stored only where it differs from `listIndex`, which keeps share links short. */
export function setColorIndex(
  grandchild: Grandchild,
  colorIndex: number,
  listIndex: number,
): Grandchild {
  const { colorIndex: _storedIndex, ...otherFields } = grandchild;
  return colorIndex === listIndex ? otherFields : { ...otherFields, colorIndex };
}
