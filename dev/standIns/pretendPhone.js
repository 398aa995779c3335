import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The state of the phone that the preview pretends to be. Permissions outlast a reload. */
export const pretendPhone = createStore(
  persist(
    () => ({
      offline: false,
      storageFull: false,
      notifications: 'granted',
      camera: 'granted',
      badge: 0,
      opened: [],
      activity: [],
    }),
    {
      name: 'preview-phone',
      storage: createJSONStorage(() => sessionStorage),
      partialize: ({ notifications, camera }) => ({ notifications, camera }),
    },
  ),
);

export const note = (event) => pretendPhone.setState(({ activity }) => ({ activity: [...activity, event] }));

export const unlessFull =
  (write) =>
  async (...values) => {
    if (pretendPhone.getState().storageFull) throw new Error('The preview’s storage is switched to full');
    return write(...values);
  };
