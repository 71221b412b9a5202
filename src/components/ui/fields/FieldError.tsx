import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../../i18n/describeError';
import { errors } from '../../../i18n/en/errors';
import type { ErrorCode } from '../../../types/result';
import { announceText } from '../announceText';
import { Icon } from '../Icon';
import { FieldScrollerContext } from '../layout/FormScrollView';
import { Text } from '../Text';

/** An `ErrorCode` or a translated text, alone or as the `message` of a react-hook-form error. */
export type FieldErrorValue = string | { message?: string } | null | undefined;

function isErrorCode(text: string): text is ErrorCode {
  return Object.keys(errors).includes(text);
}

/** Shows and announces `error`, and scrolls it into view. */
export function FieldError({ error }: { error: FieldErrorValue }) {
  const { t } = useTranslation();
  const scroller = useContext(FieldScrollerContext);
  const viewRef = useRef<View>(null);
  const message = (typeof error === 'string' ? error : error?.message) ?? '';
  const text = isErrorCode(message) ? describeError(t, { code: message }) : message;

  // Each submit creates a new `error` object, so a repeated error is revealed again.
  useEffect(() => {
    if (viewRef.current) {
      announceText(text);
      scroller?.revealField(viewRef.current);
    }
  }, [error, text, scroller]);

  if (text === '') {
    return null;
  }
  return (
    <View ref={viewRef} accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={17} color="error" />
      <Text variant="caption" color="error" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
