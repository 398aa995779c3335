import { router } from 'expo-router';
import { useRef } from 'react';
import { t } from '../i18n';
import { gistOf } from '../services/memoForm';
import { goBack, memoHref } from './navigation';
import { useDeletePrompts } from './useDeletePrompts';
import { useSavingForm } from './useSavingForm';
import { useStores } from './useStores';

/** The ways out of the editor: back, delete and duplicate. */
export function useMemoEditorActions(editor) {
  const { dialogs, memos, toasts } = useStores();
  const { confirmMemo } = useDeletePrompts();
  const isDuplicating = useRef(false);

  function whatWouldGo() {
    if (editor.original) return t('editor.discardChanges', { title: editor.original.title });
    const gist = gistOf(editor.getState().form);
    return gist ? t('editor.discardText', { gist }) : t('editor.discardBlank');
  }

  useSavingForm(editor, async () => {
    if (editor.getState().problems.title?.cause !== 'titleMissing') return true;
    const isDiscarded = await dialogs.ask({
      icon: 'document-outline',
      title: t('editor.discardTitle'),
      message: whatWouldGo(),
      cancelLabel: t('common.keepEditing'),
      choices: [{ label: t('common.discard'), value: true, kind: 'danger' }],
    });
    if (isDiscarded) await editor.discard();
    return isDiscarded;
  });

  async function saveAndCopy() {
    await editor.save();
    const { problems, failure } = editor.getState();
    const [problem] = Object.values(problems);
    if (problem) toasts.warn(t(`problem.${problem.cause}`, problem));
    return problem || failure ? null : memos.duplicate(editor.id);
  }

  return {
    async erase() {
      const title = gistOf(editor.getState().form) || editor.original?.title || t('draft.untitled');
      if ((await confirmMemo(title)) && (await editor.erase())) goBack();
    },
    async duplicate() {
      if (isDuplicating.current) return;
      isDuplicating.current = true;
      const copyId = await saveAndCopy();
      if (copyId) router.replace(memoHref(copyId));
      else isDuplicating.current = false;
    },
  };
}
