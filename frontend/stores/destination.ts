import { create } from 'zustand';

/** The page that a shared link asked for, kept through sign-in and Link membership. */
export const useDestination = create<{ path: string }>(() => ({ path: '/' }));
