import { createContext } from 'react';
import type { View } from 'react-native';

/** Provided by FormScreen. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);
