import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useRejectionCode } from '../hooks/useRejectionCode.js';

const ScrollToFieldContext = createContext(null);

/** The scrolling body and submit button of `profileForm`, the result of useProfileForm. */
export function ProfileForm({ profileForm, submitLabel, gutter, children }) {
  const { form, isSaving, submitForm } = profileForm;
  const isOnline = useIsOnline();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToField(fieldView) {
    fieldView.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    <FormProvider {...form}>
      <ScrollBody
        ref={scrollViewRef}
        gutter={gutter}
        footer={
          <Button
            label={submitLabel}
            isLoading={isSaving}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        }
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </ScrollBody>
    </FormProvider>
  );
}

/** Binds `component` to the field `name` of the enclosing ProfileForm. Other props pass through. */
export function FormField({ name, component: Input, onValueChange, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const rejectionCode = useRejectionCode(name, field.value);
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef(null);
  // react-hook-form calls `focus` on the first invalid field of a submitted form.
  useImperativeHandle(field.ref, () => ({ focus: () => scrollToField(viewRef.current) }));

  function handleChange(value) {
    if (value !== field.value) {
      onValueChange?.(value);
    }
    field.onChange(value);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Input
        value={field.value ?? ''}
        errorCode={fieldState.error?.message ?? rejectionCode}
        onChange={handleChange}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.l },
});
