import type { ReactNode } from 'react';

import { NewPortfolioScreen } from '@/features/editor/portfolio/new-portfolio-screen';
import { EditGuard } from '@/features/lock/edit-guard';

export default function NewPortfolioRoute(): ReactNode {
  return (
    <EditGuard origin="own">
      <NewPortfolioScreen />
    </EditGuard>
  );
}
