import { Share } from 'react-native';

export const shareSheet = { shareText: message => Share.share({ message }) };
