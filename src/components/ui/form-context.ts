import { createContext } from 'react';
import type { View } from 'react-native';

type FormState = {
  /** Until a submission has failed, a field that is empty or being typed in hides its error. */
  hasFailedSubmission: boolean;
  /** The views of the fields that have an error, so that the form can scroll to the first. */
  invalidFields: Set<View>;
};

/** Null outside a form, where every error shows at once. */
export const FormContext = createContext<FormState | null>(null);
