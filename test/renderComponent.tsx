import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { FeedbackProvider } from '../src/components/app/FeedbackProvider';
import { LocaleContext } from '../src/hooks/useLocale';
import { ReducedMotionContext } from '../src/hooks/useReducedMotion';
import { ServicesContext } from '../src/hooks/useServices';
import { getI18n } from '../src/i18n/translator';
import { lightTheme } from '../src/theme/themes';

const services = createFakeServices();
const locale = { ...services.deviceLocale.getSettings(), language: 'en' } as const;

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <LocaleContext value={locale}>
        <I18nextProvider i18n={getI18n('en')}>
          <ReducedMotionContext value={true}>
            <PaperProvider theme={lightTheme}>
              <FeedbackProvider>{children}</FeedbackProvider>
            </PaperProvider>
          </ReducedMotionContext>
        </I18nextProvider>
      </LocaleContext>
    </ServicesContext>
  );
}

/** Renders a component that needs no store. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
