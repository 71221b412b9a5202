import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputBox
      role="searchbox"
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      isFocused={isFocused}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      trailing={
        value !== '' && (
          <IconButton
            label={t('common.clearSearch')}
            icon="close-circle"
            size={20}
            color="secondaryText"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
