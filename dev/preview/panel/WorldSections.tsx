import { useRepeatedRender } from '../../useRepeatedRender';
import type { PreviewSettings } from '../previewSettings';
import { eraseData, installDemoData, installFiveYearsOfData, type World } from '../world';
import { Choice, Section } from './controls';

const CLOCK_STEPS = [
  { label: '+1 min', minutes: 1 },
  { label: '+15 min', minutes: 15 },
  { label: '+1 h', minutes: 60 },
  { label: '+1 day', minutes: 24 * 60 },
];

const timeFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

interface WorldSectionsProps {
  world: World;
  settings: PreviewSettings;
  onSettingsChange(settings: PreviewSettings): void;
  onClockAdvance(minutes: number): void;
}

/** The controls for both phones. */
export function WorldSections({
  world,
  settings,
  onSettingsChange,
  onClockAdvance,
}: WorldSectionsProps) {
  useRepeatedRender();

  async function resetWorld(replaceData: () => Promise<void>) {
    world.clock.setTime(new Date().toISOString());
    await replaceData();
    window.location.reload();
  }

  return (
    <>
      <Section title={`Clock · ${timeFormat.format(world.clock.getEpochMs())}`}>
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
          <button onClick={() => resetWorld(() => eraseData(world))}>Fresh install</button>
          <button onClick={() => resetWorld(() => installDemoData(world))}>Reset demo data</button>
        </div>
        <div className="row">
          <button onClick={() => resetWorld(() => installFiveYearsOfData(world))}>
            Five years of data
          </button>
        </div>
      </Section>
    </>
  );
}
