import type { sendingTexts as englishTexts } from '../en/sending';

export const sendingTexts: typeof englishTexts = {
  share: {
    title: 'Teilen',
    instructions:
      'Öffnen Sie Lindling auf dem Gerät der Großeltern und tippen Sie auf „Code scannen“.',
    codeLabel: 'QR-Code dieses Depots',
    revision: 'Version %{revision} · %{date}',
    link: 'Link teilen',
    image: 'Code als Bild senden',
    privacy: 'Wer den Code oder den Link hat, kann Namen, Geburtsdaten und Beträge sehen.',
    message:
      'Hier ist das Depot „%{name}“ für die App Lindling. Tipp einfach auf den Link.\nWenn er sich nicht öffnet: Kopiere die ganze Nachricht, öffne Lindling, tipp auf „Code scannen“ und dann auf „Einfügen“.\n\n%{link}',
    linkOnlyTitle: 'Bitte als Link teilen',
    linkOnlyMessage:
      'Dieses Depot ist zu groß für einen Code, den eine Kamera lesen kann. Der Link enthält alles.',
    failed: 'Das Teilen hat nicht geklappt. Bitte versuchen Sie es erneut.',
    notRecorded: 'Sie können teilen, aber dieses Gerät konnte das nicht vermerken.',
    unsharedTitle: 'Änderungen noch nicht geteilt',
    unsharedMessage: 'Die Großeltern sehen noch den früheren Stand.',
    again: 'Erneut teilen',
  },
  scan: {
    title: 'Code scannen',
    whyCamera: 'Lindling braucht die Kamera nur, um den Code Ihrer Familie zu lesen.',
    turnOnCamera: 'Kamera einschalten',
    aim: 'Richten Sie die Kamera auf den Code Ihrer Familie.',
    viewfinder: 'Kamerabild',
    deniedTitle: 'Die Kamera ist aus',
    openSettings: 'Einstellungen öffnen',
    noCameraTitle: 'Keine Kamera verfügbar',
    noCameraMessage: 'Bitten Sie Ihre Familie, Ihnen den Link oder ein Bild des Codes zu schicken.',
    or: 'oder',
    pasteLink: 'Link einfügen',
    pastePlaceholder: 'Link Ihrer Familie',
    paste: 'Einfügen',
    chooseImage: 'Bild auswählen',
    textTooLong: 'Der Text ist länger als 64 KB. Kopieren Sie nur die Nachricht mit dem Link.',
  },
  noLink: {
    camera:
      'Er stammt nicht von Lindling. Bitten Sie Ihre Familie, in der App auf „Teilen“ zu tippen.',
    text: 'In diesem Text steht kein Lindling-Link. Kopieren Sie die ganze Nachricht Ihrer Familie und tippen Sie auf „Einfügen“.',
    image:
      'In diesem Bild wurde kein Lindling-Code gefunden. Wählen Sie das Bild Ihrer Familie oder bitten Sie um den Link.',
  },
};
