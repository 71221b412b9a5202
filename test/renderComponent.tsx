import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { FeedbackProvider } from '../src/components/common/FeedbackProvider';
import { ReducedMotionContext } from '../src/hooks/useReducedMotion';
import { getI18n } from '../src/i18n/translator';
import { lightTheme } from '../src/theme/themes';

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={getI18n('en')}>
      <ReducedMotionContext value={true}>
        <PaperProvider theme={lightTheme}>
          <FeedbackProvider>{children}</FeedbackProvider>
        </PaperProvider>
      </ReducedMotionContext>
    </I18nextProvider>
  );
}

/** Renders a component that needs no store and no services. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
