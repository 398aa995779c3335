import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePalette } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { MEMO_CATEGORIES, MEMO_STATES, countByState } from '../../services/memo';
import { ChipGroup } from '../common/ChipGroup';

/** The chosen value of one filter, and a setter that clears it when it is chosen again. */
function useFilter(name) {
  const { memoList } = useStores();
  const chosen = useStore(memoList, (filters) => filters[name]);
  return [chosen, (value) => memoList.setFilters({ [name]: value === chosen ? null : value })];
}

/** "All" clears both filters. The counts ignore them, so that the undecided one always matches the badge. */
export function StateFilter() {
  const { t } = useTranslation();
  const { states } = usePalette();
  const { memos, memoList } = useStores();
  const [state, toggleState] = useFilter('state');
  const [category] = useFilter('category');
  const counts = useStore(
    memos,
    useShallow(({ records }) => countByState(records)),
  );
  const options = MEMO_STATES.map((value) => ({
    value,
    label: t(`state.${value}`),
    count: counts[value],
    tone: states[value],
  }));
  return (
    <ChipGroup
      scrolls
      label={t('list.stateFilter')}
      options={[{ value: 'all', label: t('list.all') }, ...options]}
      value={state || category ? state : 'all'}
      onChange={(value) =>
        value === 'all' ? memoList.setFilters({ state: null, category: null }) : toggleState(value)
      }
    />
  );
}

export function CategoryFilter() {
  const { t } = useTranslation();
  const [category, toggleCategory] = useFilter('category');
  const options = MEMO_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
  return (
    <ChipGroup
      scrolls
      label={t('list.categoryFilter')}
      options={options}
      value={category}
      onChange={toggleCategory}
    />
  );
}
