import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Datenschutz und Lizenzen',
  summary: 'Kein Konto, kein Server, kein Tracking',
  headline: 'Ihre Daten bleiben auf diesem Handy',
  topics: {
    storage: {
      title: 'Was gespeichert wird',
      text: 'Ihre Einstellungen, Aufträge, Stunden, Unterschriften und Erinnerungen. Das Backup des Handys enthält sie nicht; exportieren Sie sie daher regelmäßig.',
    },
    sharing: {
      title: 'Was das Handy verlässt',
      text: 'Nur, was Sie als QR-Code zeigen, senden, teilen oder exportieren. Diese Codes und Dateien sind nicht verschlüsselt: Wer sie hat, kann sie lesen.',
    },
    camera: {
      title: 'Kamera',
      text: 'Dient nur zum Lesen von QR-Codes, direkt auf dem Handy. Kein Bild wird gespeichert oder gesendet.',
    },
    notifications: {
      title: 'Mitteilungen',
      text: 'Erinnerungen werden auf dem Handy geplant. Ihr Text und der Auftrag einer laufenden Stoppuhr können auf dem Sperrbildschirm erscheinen.',
    },
    deletion: {
      title: 'Löschen',
      text: '„Alle Daten löschen“ in den Optionen entfernt alles von diesem Handy. Gesendete E-Mails und gespeicherte Exporte bleiben erhalten.',
    },
  },
  licenses: {
    title: 'Open-Source-Lizenzen',
    componentCount_one: '{{count}} Komponente',
    componentCount_other: '{{count}} Komponenten',
  },
};
