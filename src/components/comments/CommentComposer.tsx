import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useConfig } from '../../hooks/useConfig';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useInvalidate } from '../../hooks/useInvalidate';
import { getFailureCode } from '../../services/api/errors';
import { createComment, type CreateCommentData } from '../../services/api/generated';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { Card, Column, Row } from '../common/Layout';

interface CommentComposerProps {
  pinId: string;
  autoFocus?: boolean;
}

export function CommentComposer({ pinId, autoFocus }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { maxCommentLength } = useConfig().pin;
  const invalidate = useInvalidate();
  const { control, getValues, handleSubmit, reset, setError } = useForm({
    defaultValues: { body: '' },
  });
  const hasText = useWatch({ control, name: 'body' }).trim() !== '';
  useDiscardGuard(hasText);

  const creation = useMutation({
    mutationFn: (body: CreateCommentData['body']) =>
      createComment({ client, path: { id: pinId }, body }),
    meta: { isErrorHandled: true },
    onSuccess(_response, { body }) {
      // Text that was typed during the request stays.
      const text = getValues('body');
      reset({ body: text.startsWith(body) ? text.slice(body.length).trimStart() : text });
      invalidate('listComments', 'getPin');
    },
    onError: (error) => setError('body', { message: t(`errors.${getFailureCode(error)}`) }),
  });

  const submitComment = handleSubmit(({ body }) => {
    // A failed attempt may have been stored, so sending the same text again reuses its id.
    const isResend = creation.isError && creation.variables.body === body;
    creation.mutate({ id: isResend ? creation.variables.id : randomUUID(), body });
  });

  return (
    <Card isFlush style={styles.card}>
      <Row align="flex-end" gap="xs">
        <Column isFlexible>
          <FormTextField
            control={control}
            name="body"
            label={t('pins.comments.label')}
            placeholder={t('pins.comments.placeholder')}
            maxLength={maxCommentLength}
            autoFocus={autoFocus}
            multiline
            isBare
            style={styles.input}
          />
        </Column>
        {creation.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
        ) : (
          <IconButton
            icon="send"
            label={t('pins.comments.send')}
            color="accent"
            variant="plain"
            isDisabled={!hasText}
            onPress={() => void submitComment()}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingLeft: SPACING.lg, borderRadius: RADII.panel },
  input: { minHeight: SIZES.touchTarget, maxHeight: 120 },
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
