import type { signature as english } from '../en/signature';

export const signature: typeof english = {
  title: 'Unterschrift',
  signerName: 'Name des Unterzeichners',
  continue: 'Weiter zur Unterschrift',
  signHere: 'Ihre Unterschrift',
  padLabel: 'Unterschriftsfeld',
  padHint: 'Mit dem Finger unterschreiben',
  statement:
    'Ich, {{name}}, bestätige die gezeigten Arbeiten, das Material und insgesamt {{hours}}.',
  clear: 'Löschen',
  save: 'Speichern',
  saved: 'Unterschrift gespeichert',
  unavailableTitle: 'Unterschrift nicht möglich',
  sectionTitle_one: 'Unterschrift',
  sectionTitle_other: 'Unterschriften',
  drawingLabel: 'Unterschrift von {{name}}',
  signed: 'Unterschrieben',
  changed: 'Nach Unterschrift geändert',
  details: {
    complete: 'Gilt für alle {{total}}.',
    partial: 'Gilt für {{covered}} von {{total}}, nicht für die übrigen Einträge.',
    changed:
      'Ein unterschriebener Eintrag wurde geändert oder gelöscht, daher fehlt diese Unterschrift im Arbeitsnachweis. Bitte erneut unterschreiben lassen.',
  },
  sent: 'Gesendet',
  notSent: 'Nicht gesendet',
  remove: 'Entfernen',
  removeLabel: 'Unterschrift von {{name}} entfernen',
  removeTitle: 'Unterschrift entfernen?',
  removeMessage: 'Die Unterschrift von {{name}} lässt sich nicht wiederherstellen.',
  removed: 'Unterschrift entfernt',
  showAll: 'Alle {{count}} Unterschriften zeigen',
};
