import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccountManager } from '@/entities/account';
import { ApiError, signIn, unwrapData, zLoginRequest, type LoginRequest } from '@/shared/api';
import { useAppearanceStore, useLanguage } from '@/shared/appearance';
import { translateError } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import {
  Button,
  Chip,
  createFormResolver,
  ErrorMessage,
  FormField,
  Logo,
  Screen,
  Text,
  WeaveBand,
} from '@/shared/ui';
import type { SignInProps } from './routes';
import { USERNAME_INPUT_PROPS } from './username-input';

const resolver = createFormResolver(zLoginRequest);

export function SignInScreen({ route, navigation }: SignInProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  const { device } = useServices();
  const accountManager = useAccountManager();
  const endCode = useStore(accountManager.store, state => state.status === 'signedOut' && state.endCode);
  const form = useForm({ resolver, defaultValues: { username: '', password: '', deviceName: device.name } });

  const mutation = useMutation({
    async mutationFn(body: LoginRequest) {
      const reply = await unwrapData(signIn({ body }));
      if ('challengeId' in reply) {
        navigation.navigate('OneTimeCode', reply);
      } else {
        await accountManager.signIn(reply);
      }
    },
  });
  const resetMutation = mutation.reset;

  // A finished password reset returns here with its username.
  useEffect(() => {
    if (route.params) {
      form.reset({ username: route.params.username, password: '', deviceName: device.name });
      resetMutation();
    }
  }, [device.name, form, resetMutation, route.params]);

  const submit = form.handleSubmit(body => !mutation.isPending && mutation.mutate(body));
  const error = mutation.isIdle && endCode ? new ApiError(endCode) : mutation.error;

  return (
    <Screen layout="form" header={<WeaveBand />} offlineMessage={t('signIn.offline')}>
      <View style={styles.brand}>
        <Logo />
        <Text
          role="heading"
          variant="display"
          style={language === 'ar' ? styles.arabicName : styles.latinName}
        >
          {t('common.appName')}
        </Text>
        <Text color="textSecondary">{t('signIn.subtitle')}</Text>
      </View>
      <FormField
        control={form.control}
        name="username"
        label={t('signIn.username')}
        {...USERNAME_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        testID="username"
      />
      <FormField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
        testID="password"
      />
      {error && <ErrorMessage message={translateError(error)} />}
      <Button
        label={t('signIn.submit')}
        isBusy={mutation.isPending}
        onPress={() => submit()}
        style={styles.submit}
        testID="sign-in"
      />
      <Button
        isCompact
        variant="plain"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { username: form.getValues('username') })}
      />
      <View style={styles.footer}>
        <Text variant="secondary" align="center">
          {t('signIn.accountsNote')}
        </Text>
        <Chip
          icon="languages"
          label={t(`common.languageNames.${otherLanguage}`)}
          onPress={() => useAppearanceStore.setState({ language: otherLanguage })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'flex-start', paddingTop: 36, paddingBottom: 24 },
  latinName: { marginTop: 16, fontSize: 28, lineHeight: 44 },
  arabicName: { fontSize: 40, lineHeight: 68 },
  submit: { marginTop: 8 },
  footer: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
});
