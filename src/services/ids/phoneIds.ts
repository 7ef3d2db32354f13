// Gives Hermes the `crypto.getRandomValues` that uuid draws from.
import 'react-native-get-random-values';
import { v4 } from 'uuid';
import type { NewId } from './NewId';

export const newPhoneId: NewId = () => v4();
