import { useRepeatedRender } from '../../useRepeatedRender';
import type { PreviewPhone } from '../environment';
import { CameraSection } from './CameraSection';
import { Section, Toggle } from './controls';
import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';

interface PhoneSectionsProps {
  phone: PreviewPhone;
  otherPhone: PreviewPhone;
}

/** The controls for one phone. */
export function PhoneSections({ phone, otherPhone }: PhoneSectionsProps) {
  const requestRender = useRepeatedRender();
  const { services, startApp, returnToForeground } = phone.handle;
  const { keyValueStore, mailer, qrScanner } = services;

  const failures = [
    {
      label: 'Camera access is denied',
      isOn: qrScanner.getPermission() === 'denied',
      setOn: (isOn: boolean) => {
        qrScanner.configureCamera({ permission: isOn ? 'denied' : 'granted' });
        returnToForeground();
      },
    },
    { label: 'Mail does not open', isOn: mailer.isFailing(), setOn: mailer.setFailing },
    {
      label: 'Storage writes fail',
      isOn: keyValueStore.areWritesFailing(),
      setOn: keyValueStore.setWritesFailing,
    },
    {
      label: 'Storage reads fail',
      isOn: keyValueStore.areReadsFailing(),
      setOn: keyValueStore.setReadsFailing,
    },
  ];

  return (
    <>
      <CameraSection phone={phone} otherPhone={otherPhone} />
      <MailSection phone={phone} otherPhone={otherPhone} />
      <NotificationSection phone={phone} />
      <Section title="Failures">
        {failures.map(({ label, isOn, setOn }) => (
          <Toggle
            key={label}
            label={label}
            isOn={isOn}
            onChange={isNowOn => {
              setOn(isNowOn);
              requestRender();
            }}
          />
        ))}
        <button onClick={startApp}>Restart the app</button>
      </Section>
    </>
  );
}
