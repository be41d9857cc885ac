import type { Href } from 'expo-router';

export type NewPlanParams = { grandchildId: string; copyOfPlanId?: string };

export type PlanActionParams = {
  planId: string;
  action: 'start' | 'change' | 'pause' | 'resume' | 'end';
  /** Identifies the stored change or pause to correct. */
  month?: string;
};

export type TransactionParams = {
  grandchildId: string;
  form: 'statement' | 'opening_balance' | 'withdrawal' | 'fund_switch';
  /** The position of a new transaction. An opening balance needs none. */
  symbol?: string;
  /** The stored transaction to correct. */
  transactionId?: string;
};

export const routes = {
  start: '/',
  portfolioList: '/portfolios',
  newPortfolio: '/edit/new',
  scan: '/scan',
  restore: '/restore',
  settings: '/settings',
  about: '/settings/about',
  setPin: '/lock/set-pin',
  turnOffLock: '/lock/turn-off',
  startEditMode: '/lock/edit-mode',
  forgotPin: '/lock/forgot-pin',
} satisfies Record<string, Href>;

export function getOverviewRoute(portfolioId: string): Href {
  return { pathname: '/portfolios/[portfolioId]', params: { portfolioId } };
}

export function getHoldingsRoute(portfolioId: string): Href {
  return { pathname: '/portfolios/[portfolioId]/holdings', params: { portfolioId } };
}

export function getGrandchildRoute(portfolioId: string, grandchildId: string): Href {
  return {
    pathname: '/portfolios/[portfolioId]/grandchildren/[grandchildId]',
    params: { portfolioId, grandchildId },
  };
}

export function getPrintRoute(portfolioId: string, grandchildId: string): Href {
  return {
    pathname: '/portfolios/[portfolioId]/grandchildren/[grandchildId]/print',
    params: { portfolioId, grandchildId },
  };
}

export function getPortfolioEditorRoute(portfolioId: string): Href {
  return { pathname: '/edit/[portfolioId]', params: { portfolioId } };
}

export function getGrandchildEditorRoute(portfolioId: string, grandchildId: string): Href {
  return {
    pathname: '/edit/[portfolioId]/grandchildren/[grandchildId]',
    params: { portfolioId, grandchildId },
  };
}

export function getTransactionRoute(portfolioId: string, params: TransactionParams): Href {
  return {
    pathname: '/edit/[portfolioId]/grandchildren/[grandchildId]/[form]',
    params: { portfolioId, ...params },
  };
}

export function getNewPlanRoute(portfolioId: string, params: NewPlanParams): Href {
  return { pathname: '/edit/[portfolioId]/plans/new', params: { portfolioId, ...params } };
}

export function getPlanRoute(portfolioId: string, planId: string): Href {
  return { pathname: '/edit/[portfolioId]/plans/[planId]', params: { portfolioId, planId } };
}

export function getPlanActionRoute(portfolioId: string, params: PlanActionParams): Href {
  return {
    pathname: '/edit/[portfolioId]/plans/[planId]/[action]',
    params: { portfolioId, ...params },
  };
}

export function getShareRoute(portfolioId: string): Href {
  return { pathname: '/edit/[portfolioId]/share', params: { portfolioId } };
}

export function getImportRoute(encodedPayload: string, hasTruncatedLink = false): Href {
  return {
    pathname: '/import/[encodedPayload]',
    params: { encodedPayload, ...(hasTruncatedLink && { truncated: '1' }) },
  };
}

export function getPreviousVersionRoute(portfolioId: string): Href {
  return { pathname: '/previous/[portfolioId]', params: { portfolioId } };
}
