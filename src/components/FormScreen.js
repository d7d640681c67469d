import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/tokens.js';
import { useCapacityCheck } from '../hooks/useCapacityCheck.js';
import { useToast } from '../hooks/useToast.js';
import { t } from '../i18n/index.js';
import { BottomBar } from './BottomBar.js';
import { Button, IconButton } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { useDiscardConfirmation } from './overlays/ConfirmationDialog.js';
import { playHaptic } from './playHaptic.js';
import { Screen } from './Screen.js';
import { ScreenHeader } from './ScreenHeader.js';

// The bottom bar, plus room for the focused field's message.
const FOCUSED_FIELD_OFFSET = 112;

/**
 * A full-screen form over a react-hook-form `form`. It closes after `onSave(values)`, and asks
 * before it is left with changes. `deletion` is `{ label, onDelete }`, where `onDelete` resolves
 * to whether the record was deleted.
 */
export function FormScreen({ form, title, subtitle, onSave, canAddAnother, deletion, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const checkCapacity = useCapacityCheck();
  const confirmDiscard = useDiscardConfirmation();
  const route = useRoute();
  const showToast = useToast();
  // `close` or `addAnother` once the form is finished. Navigation runs in an effect, after
  // usePreventRemove is disabled.
  const [nextStep, setNextStep] = useState(null);
  const isFinished = nextStep !== null;
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!nextStep || !navigation.isFocused()) return;
    if (nextStep === 'close') navigation.goBack();
    else navigation.replace(route.name, route.params);
  }, [nextStep, navigation, route]);

  function createSaveHandler(step) {
    return form.handleSubmit((values) => {
      if (!checkCapacity()) return;
      onSave(values);
      playHaptic();
      if (step === 'addAnother') showToast(t('common.saved'));
      setNextStep(step);
    });
  }

  async function deleteRecord() {
    if (await deletion.onDelete()) setNextStep('close');
  }

  return (
    <Screen background="surface" avoidsKeyboard={false}>
      <ScreenHeader isForm title={title} subtitle={subtitle}>
        {deletion && (
          <IconButton
            icon="trash-can-outline"
            tone="urgent"
            label={deletion.label}
            onPress={deleteRecord}
          />
        )}
      </ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <FormProvider {...form}>{children}</FormProvider>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar>
          <ButtonRow>
            {canAddAnother && (
              <Button
                variant="tonal"
                label={t('common.saveAndAddAnother')}
                disabled={isSubmitting || isFinished}
                onPress={createSaveHandler('addAnother')}
              />
            )}
            <Button
              label={t('common.save')}
              disabled={isSubmitting || isFinished}
              onPress={createSaveHandler('close')}
            />
          </ButtonRow>
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
});
