import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DamagedRecordsBanner } from '../components/common/DamagedRecordsBanner';
import { RestoreButton } from '../components/dataExport/RestoreButton';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/fields/Field';
import { FieldRow } from '../components/ui/fields/FieldRow';
import { FormTextField } from '../components/ui/fields/FormTextField';
import { Screen } from '../components/ui/layout/Screen';
import { Logo } from '../components/ui/Logo';
import { Text } from '../components/ui/Text';
import { RoleCard } from '../components/welcome/RoleCard';
import { welcomeSchema } from '../domain/profile/profileSchemas';
import { useAppDispatch } from '../hooks/useAppStore';
import { useRunAction } from '../hooks/useRunAction';
import { createProfile } from '../store/profile/profileThunks';
import { spacing } from '../theme/metrics';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(welcomeSchema),
    defaultValues: { displayName: '' },
  });
  const { field: role, fieldState: roleState } = useController({ control, name: 'role' });
  const submit = handleSubmit(values => runAction(dispatch(createProfile(values))));

  return (
    <Screen
      contentStyle={styles.content}
      isFooterPlain
      footer={<Button label={t('welcome.start')} onPress={submit} />}
    >
      <Logo />
      <Text variant="figure" role="heading" style={styles.headline}>
        {t('welcome.headline')}
      </Text>
      <Text variant="input" color="secondaryText">
        {t('welcome.description')}
      </Text>
      <DamagedRecordsBanner />
      <Field label={t('welcome.roleQuestion')} error={roleState.error}>
        <View role="radiogroup" aria-label={t('welcome.roleQuestion')}>
          <FieldRow>
            <RoleCard
              value="office"
              isSelected={role.value === 'office'}
              onSelect={role.onChange}
            />
            <RoleCard
              value="employee"
              isSelected={role.value === 'employee'}
              onSelect={role.onChange}
            />
          </FieldRow>
        </View>
      </Field>
      <FormTextField
        control={control}
        name="displayName"
        label={t('welcome.name')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <RestoreButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xl },
  headline: { fontSize: 30, lineHeight: 36 },
});
