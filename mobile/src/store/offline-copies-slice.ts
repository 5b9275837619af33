import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_COPIES_PER_GROUP = 30;

/** `group/name`, such as `liturgy/2027-11-07`. Each group evicts its least recently fetched copies. */
export type OfflineKey = `${string}/${string}`;

/** The last response of a query, stored on the device. */
interface OfflineCopy {
  key: OfflineKey;
  data: unknown;
  updatedAt: number;
}

function getGroupName(key: OfflineKey): string | undefined {
  return key.split('/')[0];
}

export const {
  reducer: offlineCopiesReducer,
  actions: { saveOfflineCopy, deleteOfflineCopy },
} = createSlice({
  name: 'offlineCopies',
  initialState: [] as OfflineCopy[],
  reducers: {
    saveOfflineCopy(copies, { payload }: PayloadAction<OfflineCopy>) {
      const newestFirst = [payload, ...copies.filter(({ key }) => key !== payload.key)];
      const evictedCopies = newestFirst
        .filter(({ key }) => getGroupName(key) === getGroupName(payload.key))
        .slice(MAX_COPIES_PER_GROUP);
      return newestFirst.filter((copy) => !evictedCopies.includes(copy));
    },
    deleteOfflineCopy: (copies, { payload }: PayloadAction<OfflineKey>) =>
      copies.filter(({ key }) => key !== payload),
  },
});
