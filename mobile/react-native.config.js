module.exports = {
  dependencies: {
    // This package bundles ML Kit. iOS decodes QR codes with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
