import { createStore } from 'zustand/vanilla';

/** Sign-up sets `isDue`. It is not stored, because an empty catalog offers the question too. */
export const createTradeQuestionStore = () => createStore(() => ({ isDue: false }));
