import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { photosOn } from '../services/photo';

export const StoresContext = createContext(null);

export const useStores = () => use(StoresContext);

export const useRecords = (store) => useStore(store, (state) => state.records);

export const useRecord = (store, id) => useStore(store, () => store.find(id));

export const useToday = () => useStore(useStores().clock, (clock) => clock.today);

export const usePhotosOn = (day) =>
  useStore(
    useStores().photos,
    useShallow(({ records }) => photosOn(records, day)),
  );
