import type { ReactElement } from 'react';

import type { SelectOption } from '../selectors';

export type TextFieldType =
  'text' | 'multiline' | 'name' | 'email' | 'phone' | 'password' | 'newPassword' | 'coordinate';

export interface CustomControlProps<Values> {
  label: string;
  values: Values;
  onChange: (value: unknown) => void;
  /** Registers a request that changes the field. Submission waits for it, and its failure shows under the field. */
  trackRequest: (request: Promise<unknown>) => Promise<unknown>;
}

export type FieldDescriptor<Values> = {
  name: keyof Values & string;
  label: string;
  hint?: string;
  /** The request field whose errors this field shows, if it is not `name`. */
  errorName?: string;
  /** The value that the control shows, if it is derived from other fields. */
  getDisplayValue?: (values: Values) => unknown;
  getWarning?: (values: Values) => string | false;
  isVisible?: (values: Values) => boolean;
} & (
  | { type: TextFieldType }
  | { type: 'switch' }
  | { type: 'date' | 'time'; isClearable?: boolean }
  | { type: 'stepper'; min: number; max: number }
  | { type: 'choice'; options: readonly SelectOption<string | null>[] }
  | { type: 'custom'; renderControl: (props: CustomControlProps<Values>) => ReactElement }
);
