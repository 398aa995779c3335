import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { memoHref } from '../../hooks/navigation';
import { useDeletePrompts } from '../../hooks/useDeletePrompts';
import { useRecords, useStores } from '../../hooks/useStores';
import { gistOf } from '../../services/memoForm';
import { Button, IconButton } from '../common/Button';
import { Notice } from '../common/Notice';

/** Offers back the newest text that could not be saved as a memo. */
export function DraftNotice() {
  const { t } = useTranslation();
  const { memos } = useStores();
  const { confirmDraft } = useDeletePrompts();
  const drafts = useRecords(memos.drafts);
  // Drafts come and go under an open editor.
  if (!useIsFocused() || drafts.length === 0) return null;

  const [{ id, form }] = drafts;
  const gist = gistOf(form) || memos.find(id)?.title || t('draft.untitled');
  const discard = async () => (await confirmDraft(gist)) && memos.discardDraft(id);

  return (
    <Notice message={t('draft.title', { count: drafts.length })} detail={gist}>
      <Button kind="link" label={t('draft.resume')} onPress={() => router.navigate(memoHref(id))} />
      <IconButton label={t('common.discard')} icon="close" color="muted" onPress={discard} />
    </Notice>
  );
}
