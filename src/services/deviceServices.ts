import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import noop from 'lodash/noop';
import { Dimensions, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { readBundledContentFile } from '../content/bundledContentFiles';
import { classifyDevice } from '../domain/deviceClass';
import { deviceBackupFiles } from './deviceBackupFiles';
import { deviceDatabaseFile } from './deviceDatabaseFile';
import { devicePdfFiles } from './devicePdfFiles';
import { deviceThumbnailStorage } from './deviceThumbnailStorage';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    databaseFile: deviceDatabaseFile,
    preferenceStorage: AsyncStorage,
    thumbnailStorage: deviceThumbnailStorage,
    captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'tmpfile' }),
    backupFiles: deviceBackupFiles,
    pdfFiles: devicePdfFiles,
    shareText: (message) => Share.share({ message }),
    readContentFile: readBundledContentFile,
    getDeviceLanguageCode: () => getLocales()[0].languageCode,
    getDeviceClass: () => classifyDevice(Dimensions.get('screen')),
    getTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    random: Math.random,
    createId: randomUUID,
    keepScreenAwake() {
      // Android rejects both calls without a current activity, when no screen is displayed.
      activateKeepAwakeAsync().catch(noop);
      return () => void deactivateKeepAwake().catch(noop);
    },
    playAnswerHaptic(isCorrect) {
      const { Success, Error } = NotificationFeedbackType;
      // The answer is also shown on screen, so a device without a vibrator needs no error.
      notificationAsync(isCorrect ? Success : Error).catch(noop);
    },
  };
}
