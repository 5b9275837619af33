import type { ReactElement, ReactNode } from 'react';
import type * as z from 'zod';

import { AppText } from '../AppText';
import { ScrollContent } from '../resource-views';
import { Screen } from '../Screen';
import { DescriptorForm, type DescriptorFormProps } from './DescriptorForm';

interface FormScreenProps {
  title: string;
  introduction?: string;
  /** Shown under the submit button. */
  children?: ReactNode;
}

export const FormScreen = <Values extends object, Schema extends z.ZodType>({
  title,
  introduction,
  children,
  ...formProps
}: FormScreenProps & DescriptorFormProps<Values, Schema>): ReactElement => (
  <Screen title={title}>
    <ScrollContent>
      <AppText color="detail">{introduction}</AppText>
      <DescriptorForm {...formProps} />
      {children}
    </ScrollContent>
  </Screen>
);
