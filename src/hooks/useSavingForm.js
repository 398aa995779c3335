import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { t } from '../i18n';
import { useStores } from './useStores';

const hasProblems = ({ problems }) => Object.keys(problems).length > 0;

/**
 * Ties a self-saving form to its screen, and holds any way out until the text is safe.
 * `confirmLeaving` may ask a question of its own, and resolves to whether to go on.
 */
export function useSavingForm(form, confirmLeaving) {
  const { dialogs, toasts } = useStores();
  const navigation = useNavigation();
  const isDeciding = useRef(false);
  // Held only when needed, since a held screen loses iOS's interactive swipe back.
  const mustHold = useStore(form, (state) => state.isDirty || hasProblems(state));

  useEffect(() => form.attach(), [form]);

  async function mayLeave() {
    await form.save();
    if (confirmLeaving && !(await confirmLeaving())) return false;
    if (form.getState().failure) {
      return dialogs.ask({
        icon: 'alert-circle-outline',
        title: t('storage.leaveTitle'),
        message: t('storage.leaveMessage'),
        cancelLabel: t('common.keepEditing'),
        choices: [{ label: t('storage.leave'), value: true, kind: 'danger' }],
      });
    }
    if (hasProblems(form.getState())) toasts.say(t('draft.kept'));
    return true;
  }

  usePreventRemove(mustHold, async ({ data }) => {
    if (isDeciding.current) return;
    isDeciding.current = true;
    const isLeaving = await mayLeave();
    isDeciding.current = false;
    if (isLeaving) navigation.dispatch(data.action);
  });
}
