import { createContext } from 'react';

/** True for a screen that keeps its state while the PIN prompt hides it. */
export const HiddenScreenContext = createContext(false);
