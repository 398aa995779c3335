import { router } from 'expo-router';

export const memoHref = (id) => ({ pathname: '/memo/form', params: { id } });

/** The id is in the address from the start, so that a reload comes back to the same memo. */
export const newMemoHref = (id, category) => ({
  pathname: '/memo/form',
  params: { id, new: category ?? 'purchase' },
});

export const goToMemos = () => router.dismissTo('/');

export const goBack = () => (router.canGoBack() ? router.back() : goToMemos());

/** Opens `href` straight over the tabs, so that screens never pile up. */
export function jumpTo(href) {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}
