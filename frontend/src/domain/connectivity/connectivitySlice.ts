import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_CLOCK_OFFSET_MINUTES = 10;

const initialState = {
  isOnline: true,
  isForeground: true,
  isPushConnected: false,
  /** The phone's clock minus the server's; 0 while within tolerance. */
  clockOffsetMinutes: 0,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    pushConnectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPushConnected = payload;
    },
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      const offsetMinutes = Math.round(offsetMs / 60_000);
      state.clockOffsetMinutes =
        Math.abs(offsetMinutes) > MAX_CLOCK_OFFSET_MINUTES ? offsetMinutes : 0;
    },
  },
});

export const {
  onlineChanged,
  foregroundChanged,
  pushConnectionChanged,
  clockOffsetMeasured,
} = connectivitySlice.actions;
