import type { ReactElement, ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useConfig } from '../../hooks/useConfig';
import type { AreaFields } from '../../services/follows/areaFields';
import { Chip } from '../common/Chip';
import { EdgeFade } from '../common/EdgeFade';
import { FormTextField } from '../common/FormTextField';
import { Column, Row } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/ListRow';
import { AreaPicker } from './AreaPicker';
import { CategoryFilterField } from './CategoryFilterField';
import { RadiusField } from './RadiusField';

const LABEL_SUGGESTIONS = [
  { key: 'home', icon: 'home' },
  { key: 'work', icon: 'briefcase' },
  { key: 'school', icon: 'school' },
] as const;

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

interface AreaFormProps {
  form: UseFormReturn<AreaFields>;
  /** Shown after the last field. */
  children?: ReactNode;
}

/** The map stays outside the scroll view, so that a drag moves only one of them. */
export function AreaForm({ form: { control, setValue }, children }: AreaFormProps): ReactElement {
  const { t } = useTranslation();
  const { maxLabelLength, notificationIntervalMinutes } = useConfig().follow;
  const [lat, lng, radiusM, categories, notify] = useWatch({
    control,
    name: ['lat', 'lng', 'radiusM', 'categories', 'notify'],
  });
  return (
    <>
      <View style={styles.map}>
        <AreaPicker
          area={{ lat, lng, radiusM }}
          onMove={(center) => {
            setValue('lat', center.lat, AS_USER_INPUT);
            setValue('lng', center.lng, AS_USER_INPUT);
          }}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.fields}
      >
        <RadiusField
          radiusM={radiusM}
          onChange={(value) => setValue('radiusM', value, AS_USER_INPUT)}
        />
        <Column gap="xs">
          <FormTextField
            control={control}
            name="label"
            label={t('follows.editor.label')}
            placeholder={t('follows.editor.labelPlaceholder')}
            minLength={1}
            maxLength={maxLabelLength}
            returnKeyType="done"
          />
          <Row isWrapping style={styles.suggestions}>
            {LABEL_SUGGESTIONS.map(({ key, icon }) => {
              const label = t(`follows.editor.suggestions.${key}`);
              const applyLabel = (): void => setValue('label', label, AS_USER_INPUT);
              return <Chip key={key} icon={icon} label={label} onPress={applyLabel} />;
            })}
          </Row>
        </Column>
        <CategoryFilterField
          categories={categories}
          onChange={(value) => setValue('categories', value, AS_USER_INPUT)}
        />
        <ListGroup footer={t('follows.editor.privacy')}>
          <SwitchRow
            icon="bell"
            hue="red"
            title={t('follows.notify')}
            subtitle={t('follows.editor.notifyDetail', { minutes: notificationIntervalMinutes })}
            isOn={notify}
            onChange={(value) => setValue('notify', value, AS_USER_INPUT)}
          />
        </ListGroup>
        {children}
      </ScrollView>
      <EdgeFade height={StyleSheet.hairlineWidth} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexBasis: '44%', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  scroll: { flex: 1 },
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  suggestions: { rowGap: 0 },
});
