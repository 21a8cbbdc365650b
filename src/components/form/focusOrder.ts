import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

export type InputRef = RefObject<TextInput | null>;

/** The text inputs of a form, in mount order. */
export const FocusOrderContext = createContext<InputRef[]>([]);

/** Registers an input for return-key navigation. */
export function useFocusOrder() {
  const inputRefs = useContext(FocusOrderContext);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    inputRefs.push(inputRef);
    return () => {
      inputRefs.splice(inputRefs.indexOf(inputRef), 1);
    };
  }, [inputRefs]);

  const focusNextInput = () => {
    const nextInput = inputRefs[inputRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  };

  return { inputRef, focusNextInput };
}
