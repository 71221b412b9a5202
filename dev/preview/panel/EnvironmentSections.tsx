import { useState } from 'react';
import { yieldToEventLoop } from '../../../src/utils/mapInSlices';
import { useRepeatedRender } from '../../useRepeatedRender';
import {
  eraseData,
  installDemoData,
  installFiveYearsOfData,
  type Environment,
} from '../environment';
import type { PreviewSettings } from '../previewSettings';
import { Choice, Section } from './controls';

const CLOCK_STEPS = [
  { label: '+1 min', minutes: 1 },
  { label: '+15 min', minutes: 15 },
  { label: '+1 h', minutes: 60 },
  { label: '+1 day', minutes: 24 * 60 },
];

const timeFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

interface EnvironmentSectionsProps {
  environment: Environment;
  settings: PreviewSettings;
  onSettingsChange(settings: PreviewSettings): void;
  onClockAdvance(minutes: number): void;
}

/** The controls for both phones. */
export function EnvironmentSections({
  environment,
  settings,
  onSettingsChange,
  onClockAdvance,
}: EnvironmentSectionsProps) {
  useRepeatedRender();
  const [isResetting, setIsResetting] = useState(false);

  async function resetEnvironment(replaceData: () => Promise<void>) {
    setIsResetting(true);
    await yieldToEventLoop();
    environment.clock.setTime(new Date().toISOString());
    await replaceData();
    window.location.reload();
  }

  return (
    <>
      <Section title={`Clock · ${timeFormat.format(environment.clock.getEpochMs())}`}>
        <div className="row">
          {CLOCK_STEPS.map(({ label, minutes }) => (
            <button key={label} onClick={() => onClockAdvance(minutes)}>
              {label}
            </button>
          ))}
        </div>
      </Section>
      <Section title="Both phones">
        <Choice
          label="Appearance"
          labels={{ light: 'Light', dark: 'Dark' }}
          value={settings.colorScheme}
          onChange={colorScheme => onSettingsChange({ ...settings, colorScheme })}
        />
        <Choice
          label="Language"
          labels={{ en: 'English', de: 'German' }}
          value={settings.language}
          onChange={language => onSettingsChange({ ...settings, language })}
        />
        <div className="row">
          <button
            disabled={isResetting}
            onClick={() => resetEnvironment(() => eraseData(environment))}
          >
            Fresh install
          </button>
          <button
            disabled={isResetting}
            onClick={() => resetEnvironment(() => installDemoData(environment))}
          >
            Reset demo data
          </button>
        </div>
        <div className="row">
          <button
            disabled={isResetting}
            onClick={() => resetEnvironment(() => installFiveYearsOfData(environment))}
          >
            {isResetting ? 'Storing the data…' : 'Five years of data'}
          </button>
        </div>
      </Section>
    </>
  );
}
