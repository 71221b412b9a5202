import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { optionalEmailSchema } from '../../domain/profile/profileSchemas';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/selectors';

const recipientFormSchema = v.object({ recipient: optionalEmailSchema });

/** The form of `RecipientField`, prefilled with the report recipient from Settings. */
export function useRecipientForm() {
  const recipient = useAppSelector(state => selectProfile(state)?.reportEmail ?? null);
  return useForm({ resolver: valibotResolver(recipientFormSchema), defaultValues: { recipient } });
}
