import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StartupStatus = 'loading' | 'ready' | 'storageUnreadable' | 'storageFromNewerVersion';

const initialState: { status: StartupStatus } = { status: 'loading' };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    setStartupStatus(state, action: PayloadAction<StartupStatus>) {
      state.status = action.payload;
    },
  },
});

export const { setStartupStatus } = startupSlice.actions;
