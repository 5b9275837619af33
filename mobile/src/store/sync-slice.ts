import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const {
  reducer: syncReducer,
  actions: { invalidateServerData, setConnectivity, setPendingLink },
} = createSlice({
  name: 'sync',
  initialState: { isOnline: true, dataVersion: 0, pendingLink: null as string | null },
  reducers: {
    /** Makes every visible query fetch again. The others do so when their screen gains focus. */
    invalidateServerData(state) {
      state.dataVersion += 1;
    },
    setPendingLink(state, { payload }: PayloadAction<string | null>) {
      state.pendingLink = payload;
    },
    setConnectivity(state, { payload: isOnline }: PayloadAction<boolean>) {
      if (isOnline && !state.isOnline) state.dataVersion += 1;
      state.isOnline = isOnline;
    },
  },
});
