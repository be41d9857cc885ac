import type { ReactNode } from 'react';

import { EditGuard } from '@/features/lock/edit-guard';
import { NewPortfolioScreen } from '@/features/portfolio-editor/new-portfolio-screen';

export default function NewPortfolioRoute(): ReactNode {
  return (
    <EditGuard origin="own">
      <NewPortfolioScreen />
    </EditGuard>
  );
}
