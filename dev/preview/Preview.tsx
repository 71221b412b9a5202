import { useState } from 'react';
import type { Role } from '../../src/types/profile';
import { LOCALE_SETTINGS } from '../fakes/createFakeDeviceLocale';
import { PHONE_LABELS, PHONE_ROLES, type PreviewPhone, type Environment } from './environment';
import { Choice } from './panel/controls';
import { EnvironmentSections } from './panel/EnvironmentSections';
import { PhoneSections } from './panel/PhoneSections';
import { PhoneFrame } from './PhoneFrame';
import { writeSettings, type PreviewSettings } from './previewSettings';

interface PreviewProps {
  environment: Environment;
  initialSettings: PreviewSettings;
}

export function Preview({ environment, initialSettings }: PreviewProps) {
  const [settings, setSettings] = useState(initialSettings);
  const [phones, setPhones] = useState<Partial<Record<Role, PreviewPhone>>>({});
  const [selectedRole, setSelectedRole] = useState<Role>('office');
  const [isPanelOpen, setPanelOpen] = useState(false);
  const phone = phones[selectedRole];
  const otherPhone = phones[selectedRole === 'office' ? 'employee' : 'office'];

  function handleSettingsChange(nextSettings: PreviewSettings) {
    Object.values(phones).forEach(({ handle }) => {
      handle.setColorScheme(nextSettings.colorScheme);
      if (nextSettings.language !== settings.language) {
        // A phone restarts its apps when its language changes.
        handle.services.deviceLocale.setSettings(LOCALE_SETTINGS[nextSettings.language]);
        handle.startApp();
      }
    });
    writeSettings(nextSettings);
    setSettings(nextSettings);
  }

  function advanceClock(minutes: number) {
    environment.clock.advanceMinutes(minutes);
    Object.values(phones).forEach(({ handle }) => handle.returnToForeground());
  }

  function showPhone(role: Role) {
    setSelectedRole(role);
    setPanelOpen(false);
  }

  return (
    <main className="preview" data-color-scheme={settings.colorScheme}>
      {PHONE_ROLES.map(role => (
        <PhoneFrame
          key={role}
          role={role}
          environment={environment}
          settings={settings}
          isSelected={role === selectedRole}
          onLoad={loadedPhone => setPhones(current => ({ ...current, [role]: loadedPhone }))}
          onShow={() => showPhone(role)}
        />
      ))}
      <button className="panel-toggle" onClick={() => setPanelOpen(!isPanelOpen)}>
        {isPanelOpen ? 'Close panel' : 'Panel'}
      </button>
      <aside className="panel" data-open={isPanelOpen}>
        <h1>Craftslip preview</h1>
        <Choice
          label="Phone"
          labels={PHONE_LABELS}
          value={selectedRole}
          onChange={setSelectedRole}
        />
        {phone && otherPhone && (
          <PhoneSections key={selectedRole} phone={phone} otherPhone={otherPhone} />
        )}
        <EnvironmentSections
          environment={environment}
          settings={settings}
          onSettingsChange={handleSettingsChange}
          onClockAdvance={advanceClock}
        />
      </aside>
    </main>
  );
}
