import { createAction } from '@reduxjs/toolkit';

/** Resets every slice that holds one user's data. */
export const userDataCleared = createAction('userDataCleared');
