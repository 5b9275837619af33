import type { ReactElement } from 'react';
import type * as z from 'zod';

import { AppText } from '../AppText';
import { ScrollContent } from '../resource-views';
import { Screen } from '../Screen';
import { DescriptorForm, type DescriptorFormProps } from './DescriptorForm';

interface FormScreenProps {
  title: string;
  introduction?: string;
}

export const FormScreen = <Values extends object, Schema extends z.ZodType>({
  title,
  introduction,
  ...formProps
}: FormScreenProps & DescriptorFormProps<Values, Schema>): ReactElement => (
  <Screen title={title}>
    <ScrollContent>
      <AppText color="detail">{introduction}</AppText>
      <DescriptorForm {...formProps} />
    </ScrollContent>
  </Screen>
);
