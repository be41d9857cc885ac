import { useNavigation, useRouter, type Href } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

import { routes } from './routes';

type Navigator = {
  openRoute: (href: Href) => void;
  replaceRoute: (href: Href) => void;
  /** Goes back to `href` if it is in the stack, and replaces the current screen otherwise. */
  returnToRoute: (href: Href) => void;
  goBack: () => void;
  /** Clears the history. Only for screens of the root stack. */
  resetToStart: () => void;
  /** Clears the history. Only for screens of the root stack. */
  resetToPortfolioList: () => void;
  /** Like resetToPortfolioList, with that portfolio open above the list. */
  resetToPortfolio: (portfolioId: string) => void;
};

export function useNavigator(): Navigator {
  const router = useRouter();
  const navigation = useNavigation();

  // The first tap takes the focus from this screen, so the second one of a double tap is ignored.
  function runIfFocused(navigate: () => void): void {
    if (navigation.isFocused()) navigate();
  }

  function resetPortfolioStack(routesAboveList: { name: string; params: object }[]): void {
    const state = { routes: [{ name: 'index' }, ...routesAboveList] };
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'portfolios', state }] }));
  }

  return {
    openRoute: (href) => runIfFocused(() => router.push(href)),
    replaceRoute: (href) => runIfFocused(() => router.replace(href)),
    returnToRoute: (href) => runIfFocused(() => router.dismissTo(href)),
    // A screen that a deep link opened has no history.
    goBack: () =>
      runIfFocused(() =>
        navigation.canGoBack() ? navigation.goBack() : router.replace(routes.start),
      ),
    resetToStart: () => {
      // The state must be complete: the start route redirects before a partial one is filled in.
      const startRoute = { name: 'index', key: `index-${Date.now()}` };
      navigation.dispatch((state) =>
        CommonActions.reset({ ...state, index: 0, routes: [startRoute] }),
      );
    },
    resetToPortfolioList: () => resetPortfolioStack([]),
    resetToPortfolio: (portfolioId) =>
      resetPortfolioStack([{ name: '[portfolioId]/index', params: { portfolioId } }]),
  };
}
