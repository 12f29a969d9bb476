import type { User } from '@ovoo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { user: User | null } = { user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser: (_state, action: PayloadAction<User>) => ({ user: action.payload }),
  },
  selectors: {
    selectIsStaff: state => state.user?.role === 'staff',
  },
});

export const { setUser } = sessionSlice.actions;
export const { selectIsStaff } = sessionSlice.selectors;
