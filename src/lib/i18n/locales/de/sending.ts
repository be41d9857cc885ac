import type { sendingTexts as englishTexts } from '../en/sending';

export const sendingTexts: typeof englishTexts = {
  share: {
    title: 'Teilen',
    remoteTitle: 'Weit weg',
    remoteInstructions: 'Am einfachsten als Datei: Ist Lindling installiert, genügt Antippen.',
    nearbyTitle: 'Am selben Tisch',
    nearbyInstructions: 'Tippen Sie auf dem anderen Gerät in Lindling auf „Code scannen“.',
    codeLabel: 'QR-Code dieses Depots',
    revision: 'Version %{revision} · %{date}',
    file: 'Als Datei senden',
    link: 'Als Link',
    image: 'Als Bild',
    sendImage: 'Bild senden',
    confirmScan: 'Code wurde gescannt',
    confirmSend: 'Haben Sie es gesendet?',
    shared: 'Geteilt',
    privacy:
      'Wer die Datei, den Code oder den Link hat, kann Namen, Geburtsdaten und Beträge sehen.',
    message:
      'Hier ist das Depot „%{name}“. Zum Ansehen muss die App Lindling installiert sein.\n1. Kopiere diese ganze Nachricht.\n2. Öffne Lindling und tipp auf „Code scannen“.\n3. Tipp auf „Einfügen“.\n\n%{link}',
    tooLargeForCode:
      'Dieses Depot ist zu groß für einen Code, den eine Kamera lesen kann. Senden Sie die Datei: Sie enthält alles.',
    failed: 'Das Teilen hat nicht geklappt. Bitte versuchen Sie es erneut.',
    notRecorded: 'Sie können teilen, aber dieses Gerät konnte das nicht vermerken.',
    unsharedTitle: 'Änderungen noch nicht geteilt',
    unsharedMessage: 'Die Großeltern sehen noch den früheren Stand.',
    again: 'Erneut teilen',
  },
  sendConfirmation: {
    message: 'Lindling kann nicht sehen, was in anderen Apps geschieht.',
    yes: 'Ja',
    no: 'Noch nicht',
  },
  codeImage: {
    label: 'Bild mit dem Code und einer Anleitung',
    title: 'Für %{name}',
    firstLine: 'Tipp in Lindling auf „Code scannen“,',
    secondLine: 'dann auf „Bild auswählen“.',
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
    noCameraMessage: 'Bitten Sie Ihre Familie, Ihnen die Datei oder den Link zu schicken.',
    or: 'oder',
    pasteLink: 'Link einfügen',
    pastePlaceholder: 'Link Ihrer Familie',
    paste: 'Einfügen',
    chooseImage: 'Bild auswählen',
    chooseFile: 'Datei auswählen',
    textTooLong:
      'Der Text ist länger als %{limit} MB. Kopieren Sie nur die Nachricht mit dem Link.',
    tooManyLinks:
      'In diesem Text stehen zu viele Links. Kopieren Sie nur die neueste Nachricht Ihrer Familie.',
    noPlayStoreTitle: 'Dieses Gerät kann keine Codes in Bildern lesen',
    noPlayStoreMessage:
      'Dafür ist der Google Play Store nötig. Bitten Sie Ihre Familie, Ihnen die Datei oder den Link zu schicken.',
  },
  fileErrorTitle: {
    no_link: 'Das ist keine Lindling-Datei',
    backup: 'Das ist eine Sicherungs\u00ADkopie',
    too_large: 'Diese Datei ist zu groß',
    read_failed: 'Die Datei ließ sich nicht öffnen',
  },
  fileError: {
    no_link: 'Es wurde nichts verändert. Die Datei Ihrer Familie endet auf „.lindling“.',
    backup: 'Tippen Sie auf „Sicherungs\u00ADkopie öffnen“ und wählen Sie dort diese Datei aus.',
    too_large:
      'Es wurde nichts verändert. Die Datei Ihrer Familie ist klein und endet auf „.lindling“. Eine Sicherungs\u00ADkopie können Sie unten öffnen.',
    read_failed:
      'Tippen Sie in der Nachricht Ihrer Familie noch einmal darauf, oder lassen Sie sich die Datei erneut schicken.',
  },
  noLink: {
    camera:
      'Er stammt nicht von Lindling. Bitten Sie Ihre Familie, in der App auf „Teilen“ zu tippen.',
    text: 'In diesem Text steht kein Lindling-Link. Kopieren Sie die ganze Nachricht Ihrer Familie und tippen Sie auf „Einfügen“.',
    image:
      'In diesem Bild wurde kein Lindling-Code gefunden. Wählen Sie das Bild Ihrer Familie oder bitten Sie um die Datei.',
  },
};
