module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package would link ML Kit, which sends usage data.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },

    // The library's own package would write each document to logcat.
    'react-native-html-to-pdf': {
      platforms: {
        android: {
          packageImportPath: 'import app.craftslip.RedactedPdfPackage;',
          packageInstance: 'new RedactedPdfPackage()',
        },
      },
    },
  },
};
