import type { ReactNode } from 'react';

import type { IconName } from '../ui/icon';
import { IconTile } from '../ui/icon-tile';

/** The first pattern that matches the name applies. */
const ICONS_BY_NAME: [RegExp, IconName][] = [
  [/bond|treasury|overnight|cash/i, 'bank-outline'],
  [/\b(water|wasser)/i, 'water-outline'],
  [/clean|solar|climate/i, 'leaf'],
  [/tech|nasdaq|semiconductor/i, 'chip'],
  [/world|welt|global|acwi/i, 'earth'],
];

export function SecurityTile({ name }: { name: string }): ReactNode {
  return <IconTile icon={ICONS_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? 'domain'} />;
}
