import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { OrderNotFoundPage } from '../components/common/OrderNotFoundPage';
import { SignatureReview } from '../components/signatures/SignatureReview';
import { Button } from '../components/ui/Button';
import { FormTextField } from '../components/ui/fields/FormTextField';
import { Screen } from '../components/ui/layout/Screen';
import { findSigningError, type SignatureInput } from '../domain/signatures/saveSignature';
import { signerFormSchema } from '../domain/signatures/signatureSchema';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useRunAction } from '../hooks/useRunAction';
import { useSnackbar } from '../hooks/useSnackbar';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { describeError } from '../i18n/describeError';
import { selectOrderById, selectProfile } from '../store/selectors';
import { addSignature } from '../store/signatures/signatureThunks';
import type { RootScreenProps } from '../types/navigation';
import { SignaturePadSheet } from './modals/signatures/SignaturePadSheet';

const EMPTY_INPUT: SignatureInput = {
  signerName: '',
  path: '',
  shownEntries: [],
  shownOperations: [],
};

export function SignatureScreen({ route, navigation }: RootScreenProps<'Signature'>) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const profile = useAppSelector(selectProfile);
  const aggregate = useAppSelector(state => selectOrderById(state, orderId));
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(signerFormSchema),
    defaultValues: { signerName: '' },
  });
  const [input, setInput] = useState<SignatureInput>(EMPTY_INPUT);
  const [isPadOpen, setIsPadOpen] = useState(false);
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty || input.path !== '');

  // On iOS, a stroke to the right is also the gesture for going back.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isPadOpen }), [navigation, isPadOpen]);

  if (!aggregate || !profile) {
    return <OrderNotFoundPage title={t('signature.title')} />;
  }
  const error = findSigningError(aggregate.entries, aggregate.signatures);
  if (error) {
    return (
      <Screen title={t('signature.title')} leading="close">
        <EmptyState
          icon="draw"
          title={t('signature.unavailableTitle')}
          message={describeError(t, error)}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const openPad = handleSubmit(({ signerName }) => {
    // A drawing is kept only for the figures under which it was made.
    const shownEntries = aggregate.entries;
    const shownOperations = aggregate.order.operations;
    const isUnchanged =
      input.shownEntries === shownEntries && input.shownOperations === shownOperations;
    setInput({ signerName, path: isUnchanged ? input.path : '', shownEntries, shownOperations });
    setIsPadOpen(true);
  });

  const saveSignature = async () => {
    const result = await runAction(dispatch(addSignature(orderId, input)));
    if (result.ok) {
      setIsPadOpen(false);
      showSnackbar(t('signature.saved'));
      allowLeaving();
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={t('signature.title')}
      leading="close"
      isScrollable={false}
      footer={
        <>
          <FormTextField
            control={control}
            name="signerName"
            label={t('signature.signerName')}
            icon="account-outline"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => openPad()}
          />
          <Button icon="draw" label={t('signature.continue')} onPress={openPad} />
        </>
      }
    >
      <SignatureReview records={aggregate} profile={profile} />
      <SignaturePadSheet
        isVisible={isPadOpen}
        orderNumber={aggregate.order.number}
        input={input}
        onPathChange={update => setInput(current => ({ ...current, path: update(current.path) }))}
        onSave={saveSignature}
        onClose={() => setIsPadOpen(false)}
      />
    </Screen>
  );
}
