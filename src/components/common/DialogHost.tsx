import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { dialogStore } from '../../stores/dialogStore';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

const ANIMATION_MS = 200;
/**
 * On iOS `onModalHide` precedes the native dismissal, and a picker or share sheet that opens in
 * between is dismissed instead of the dialog. Only iOS has `onDismiss`.
 */
const CLOSE_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** Shows the dialog that `useDialog` requested. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useStoreApi(dialogStore);
  const request = useAppStore(dialogStore, ({ requests }) => requests[0]);
  const marginBottom = useBottomMargin();
  const isMotionReduced = useReducedMotion();
  // Set from the tap until the closing animation ends.
  const [answer, setAnswer] = useState<{ value: string | null } | null>(null);
  if (!request) return null;

  const { picture, title, message, options, cancelLabel } = request.dialog;
  const answerDialog = (value: string | null): void => setAnswer(answer ?? { value });
  const cancelDialog = (): void => answerDialog(null);
  const finishDialog = (): void => {
    store.setState(({ requests }) => ({ requests: requests.slice(1) }));
    setAnswer(null);
    request.resolve(answer?.value ?? null);
  };
  return (
    <Modal
      aria-label={title}
      isVisible={answer === null}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={1}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      statusBarTranslucent
      onBackdropPress={cancelDialog}
      onBackButtonPress={cancelDialog}
      {...{ [CLOSE_EVENT]: finishDialog }}
      style={[styles.modal, { marginBottom }]}
    >
      <ScrollView
        bounces={false}
        style={[styles.card, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <Column gap="xs" align="center" style={styles.heading}>
          {picture}
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" isCentered>
              {message}
            </Text>
          )}
        </Column>
        {options.map(({ value, label, icon, isDestructive }) => (
          <Button
            key={value}
            label={label}
            icon={icon}
            variant={isDestructive ? 'destructive' : options.length === 1 ? 'primary' : 'secondary'}
            onPress={() => answerDialog(value)}
          />
        ))}
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={cancelDialog}
        />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: SPACING.md },
  card: { flexGrow: 0, maxHeight: '90%', borderRadius: RADII.sheet },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { padding: SPACING.sm, paddingBottom: SPACING.md },
});
