import { createSlice } from '@reduxjs/toolkit';
import type { Notice } from '../../types/failure';
import { tableReducers, type Table } from '../table';

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {} as Table<Notice>,
  reducers: tableReducers<Notice>(),
});

export const { put: putNotices, drop: dropNotices } = noticesSlice.actions;
