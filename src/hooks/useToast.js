import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, action?: { title, onPress } })`. */
export const useToast = () => useContext(ToastContext);
