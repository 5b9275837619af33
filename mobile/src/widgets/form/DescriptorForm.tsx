import { usePreventRemove } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { Controller, type FieldErrors, type FieldValues, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type * as z from 'zod';

import { getRequestFailure, isConnectionFailure, type RequestFailure } from '../../store/request-error';
import { layoutStyles } from '../../theme';
import { useAppNavigation } from '../../utilities/use-app-navigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { useShowSheet } from '../sheet-context';
import { useAsyncAction } from '../use-async-action';
import type { FieldDescriptor } from './field-descriptor';
import { type EnterKeyProps, FieldControl, isTextField } from './FieldControl';

interface FormSubmission {
  /** The same for every attempt, so that a retry after a timeout creates no duplicate. */
  idempotencyKey: string;
  /** Leaves the screen, by default backwards, without asking about unsaved changes. */
  closeForm: (navigate?: () => void) => void;
}

export interface DescriptorFormProps<Values, Schema extends z.ZodType> {
  fields: FieldDescriptor<NoInfer<Values>>[];
  defaultValues: Values;
  /** The contract's schema of the request body. */
  schema: Schema;
  /** Builds the request body, if it differs from the form's values. */
  convertValues?: (values: NoInfer<Values>) => unknown;
  submitLabel: string;
  onSubmit: (
    body: z.output<Schema>,
    submission: FormSubmission & { values: NoInfer<Values> },
  ) => Promise<unknown>;
  confirmsDiscard?: boolean;
  /** A button under the submit button. */
  secondaryAction?: { label: string; onPress: (closeForm: FormSubmission['closeForm']) => void };
}

export const DescriptorForm = <Values extends object, Schema extends z.ZodType>({
  fields,
  defaultValues,
  schema,
  convertValues = (values) => values,
  submitLabel,
  onSubmit,
  confirmsDiscard = true,
  secondaryAction,
}: DescriptorFormProps<Values, Schema>): ReactElement => {
  const navigation = useAppNavigation();
  const showSheet = useShowSheet();
  const [idempotencyKey] = useState(() => nanoid());
  const [failure, setFailure] = useState<RequestFailure>();
  const isClosing = useRef(false);
  // Resolves to whether the request succeeded.
  const pendingFieldRequest = useRef<Promise<boolean>>(null);

  const findFieldName = (errorName: unknown): string | undefined =>
    fields.find((field) => (field.errorName ?? field.name) === errorName)?.name;

  const untypedDefaults: FieldValues = defaultValues;
  const { control, handleSubmit, setError, clearErrors, setFocus, formState } = useForm({
    defaultValues: untypedDefaults,
    resolver: (formValues) => {
      const errors: FieldErrors = {};
      for (const { path, message } of schema.safeParse(convertValues(formValues as Values)).error?.issues ??
        []) {
        errors[findFieldName(path[0]) ?? String(path[0])] ??= { type: 'schema', message };
      }
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: formValues, errors: {} };
    },
  });
  const values = useWatch({ control }) as Values;
  const visibleFields = fields.filter((field) => field.isVisible?.(values) ?? true);

  const closeForm = (navigate = (): void => navigation.goBack()): void => {
    isClosing.current = true;
    navigate();
  };

  const trackFieldRequest = async (fieldName: string, request: Promise<unknown>): Promise<void> => {
    clearErrors(fieldName);
    pendingFieldRequest.current = request.then(
      () => true,
      (error: unknown) => {
        setError(fieldName, { message: getRequestFailure(error).message });
        return false;
      },
    );
    await pendingFieldRequest.current;
    pendingFieldRequest.current = null;
  };

  const submitValues = async (formValues: FieldValues): Promise<void> => {
    try {
      const submission = { values: formValues as Values, idempotencyKey, closeForm };
      await onSubmit(schema.parse(convertValues(submission.values)), submission);
    } catch (error) {
      const requestFailure = getRequestFailure(error);
      const fieldErrors = Object.entries(requestFailure.fields ?? {}).filter(([errorName]) =>
        findFieldName(errorName),
      );
      for (const [errorName, message] of fieldErrors) setError(String(findFieldName(errorName)), { message });
      if (fieldErrors.length === 0) setFailure(requestFailure);
    }
  };

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    setFailure(undefined);
    if ((await pendingFieldRequest.current) !== false) await handleSubmit(submitValues)();
  });

  const createEnterKeyProps = (nextField: FieldDescriptor<Values> | undefined): EnterKeyProps => {
    if (!nextField) return { enterKeyHint: 'done', onSubmitEditing: submitForm };
    return isTextField(nextField)
      ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextField.name) }
      : { enterKeyHint: 'done' };
  };

  usePreventRemove(confirmsDiscard && formState.isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isClosing.current) leaveScreen();
    else
      showSheet({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        buttons: [{ label: 'Discard', onPress: leaveScreen }],
        dismissLabel: 'Keep editing',
      });
  });

  return (
    <View style={styles.form}>
      {visibleFields.map((descriptor, index) => (
        <Controller
          key={descriptor.name}
          control={control}
          name={descriptor.name}
          render={({ field, fieldState }) => (
            <View style={styles.field}>
              <FieldControl
                descriptor={descriptor}
                values={values}
                value={descriptor.getDisplayValue?.(values) ?? (field.value as unknown)}
                hasError={fieldState.invalid}
                inputRef={field.ref}
                onChange={(value) => {
                  field.onChange(value);
                }}
                trackRequest={(request) => trackFieldRequest(descriptor.name, request)}
                enterKeyProps={createEnterKeyProps(visibleFields[index + 1])}
              />
              <AppText variant="detail">
                {descriptor.type !== 'switch' && !fieldState.invalid && descriptor.hint}
              </AppText>
              <AppText color="warning">{descriptor.getWarning?.(values)}</AppText>
              <ErrorMessage message={fieldState.error?.message} />
            </View>
          )}
        />
      ))}
      <ErrorMessage
        message={
          failure?.message ??
          (Object.keys(formState.errors).length > 0 ? 'Please check the fields marked above' : undefined)
        }
      />
      <View style={layoutStyles.stack}>
        <Button
          label={failure && isConnectionFailure(failure) ? 'Try again' : submitLabel}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
        {secondaryAction && (
          <Button
            variant="outline"
            label={secondaryAction.label}
            onPress={() => secondaryAction.onPress(closeForm)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: 20, paddingTop: 8 },
  field: { gap: 4 },
});
