import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- only Firebase's phone build exports it
import { getReactNativePersistence } from 'firebase/auth';

export const authPersistence = getReactNativePersistence(AsyncStorage);
