import type { User } from '@lucerna/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/** Stored on the device. A user is signed in exactly while `user` is set. */
interface StoredAccount {
  user: User | null;
  activeParishId: string | null;
}

const initialState: StoredAccount = { user: null, activeParishId: null };

export const {
  reducer: accountReducer,
  actions: { storeUser, selectParish },
} = createSlice({
  name: 'account',
  initialState,
  reducers: {
    // An unchanged user keeps its identity, so that a refetch renders nothing again.
    storeUser(state, { payload }: PayloadAction<User>) {
      state.user = copyWithStructuralSharing(state.user, payload);
    },
    selectParish(state, { payload }: PayloadAction<string>) {
      state.activeParishId = payload;
    },
  },
});
