import { useState } from 'react';
import { decodeVisibleQrCode } from '../decodeVisibleQrCode';
import type { PreviewPhone } from '../environment';
import { Section } from './controls';

interface CameraSectionProps {
  phone: PreviewPhone;
  otherPhone: PreviewPhone;
}

export function CameraSection({ phone, otherPhone }: CameraSectionProps) {
  const [hint, setHint] = useState<string | null>(null);
  const { qrScanner } = phone.handle.services;

  async function handlePointClick() {
    const text = await decodeVisibleQrCode(otherPhone.screen);
    if (text === null) {
      setHint(`The ${otherPhone.label} phone shows no code. Open Hand out or Show code there.`);
    } else if (!qrScanner.isCameraActive()) {
      setHint(`Open Scan on the ${phone.label} phone first.`);
    } else {
      setHint(null);
      qrScanner.showCode(text);
      qrScanner.hideCode();
      phone.show();
    }
  }

  return (
    <Section title="Camera">
      <button onClick={handlePointClick}>Point at the {otherPhone.label} phone</button>
      {hint && <p role="status">{hint}</p>}
    </Section>
  );
}
