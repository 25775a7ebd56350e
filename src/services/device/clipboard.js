import { setStringAsync } from 'expo-clipboard';

export const clipboard = { copyText: setStringAsync };
