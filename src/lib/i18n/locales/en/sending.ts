export const sendingTexts = {
  share: {
    title: 'Share',
    instructions: 'On their phone or tablet, open Lindling and tap “Scan a code”.',
    codeLabel: 'QR code of this portfolio',
    revision: 'Version %{revision} · %{date}',
    link: 'Share link',
    image: 'Send code as a picture',
    privacy: 'Anyone with the code or link can see the names, birth dates and amounts.',
    message:
      'Here are the savings in “%{name}” for the Lindling app. Tap the link.\nIf it does not open, copy this whole message, open Lindling, tap “Scan a code” and then “Paste”.\n\n%{link}',
    linkOnlyTitle: 'Share it as a link',
    linkOnlyMessage:
      'This portfolio is too large for a code that a camera can read. The link has everything.',
    failed: 'Sharing did not work. Try again.',
    notRecorded: 'You can share, but this device could not save that you did.',
    unsharedTitle: 'Changes not shared yet',
    unsharedMessage: 'The grandparents still see the earlier version.',
    again: 'Share again',
  },
  scan: {
    title: 'Scan a code',
    whyCamera: 'Lindling needs the camera only to read your family’s code.',
    turnOnCamera: 'Turn on the camera',
    aim: 'Point the camera at the code on your family’s phone.',
    viewfinder: 'Camera picture',
    deniedTitle: 'The camera is off',
    openSettings: 'Open settings',
    noCameraTitle: 'No camera available',
    noCameraMessage: 'Ask your family to send you the link or a picture of the code.',
    or: 'or',
    pasteLink: 'Paste link',
    pastePlaceholder: 'Link from your family',
    paste: 'Paste',
    chooseImage: 'Choose a picture',
    textTooLong: 'The text is longer than 64 KB. Copy only the message with the link.',
  },
  noLink: {
    camera: 'It is not from Lindling. Ask your family to tap “Share” in the app.',
    text: 'There is no Lindling link in this text. Copy your family’s whole message, then tap “Paste”.',
    image:
      'No Lindling code was found in this picture. Choose the picture that your family sent, or ask for the link.',
  },
};
