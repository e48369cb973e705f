import { createContext, useContext } from 'react';

export const CellContext = createContext(null);

/** The place that a widget is drawn in. `innerWidth` is the room inside its card. */
export const useCell = () => useContext(CellContext);

const TWO_PANES_FROM = 620;

export const useTwoPanes = () => useCell().innerWidth >= TWO_PANES_FROM;
