// Globals that the app's libraries use and Hermes lacks.
import 'intl-pluralrules'; // i18next
import { getRandomValues } from 'expo-crypto';

// @noble/curves and @scure/bip39
globalThis.crypto ??= { getRandomValues };

// partysocket
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};
