import { asyncStorageMock, asyncStorageModule } from './asyncStorageMock';
import { documentPickerMock, documentPickerModule } from './documentPickerMock';
import { fileSystemMock, fileSystemModule } from './fileSystemMock';
import { htmlToPdfMock, htmlToPdfModule } from './htmlToPdfMock';
import { linkingMock } from './linkingMock';
import { localizeMock, localizeModule } from './localizeMock';
import { createNotifeeModule, notifeeMock } from './notifeeMock';
import { shareMock, shareModule } from './shareMock';
import { barcodeScannerModule, visionCameraMock, visionCameraModule } from './visionCameraMock';

// A test imports this file before the adapter under test.
jest.doMock('@dr.pogodin/react-native-fs', () => fileSystemModule);
jest.doMock('@notifee/react-native', createNotifeeModule);
jest.doMock('@react-native-async-storage/async-storage', () => asyncStorageModule);
jest.doMock('@react-native-documents/picker', () => documentPickerModule);
jest.doMock('react-native-html-to-pdf', () => htmlToPdfModule);
jest.doMock('react-native-localize', () => localizeModule);
jest.doMock('react-native-share', () => shareModule);
jest.doMock('react-native-vision-camera', () => visionCameraModule);
jest.doMock('react-native-vision-camera-barcode-scanner', () => barcodeScannerModule);

beforeEach(() => {
  [
    asyncStorageMock,
    documentPickerMock,
    fileSystemMock,
    htmlToPdfMock,
    linkingMock,
    localizeMock,
    notifeeMock,
    shareMock,
    visionCameraMock,
  ].forEach(mock => mock.reset());
});
