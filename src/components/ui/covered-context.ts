import { createContext } from 'react';

/** True for a screen that keeps its state while the PIN prompt covers it. */
export const CoveredContext = createContext(false);
