import { format } from 'node:util';

import { afterEach, expect } from '@jest/globals';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// The preset keeps Node's globals. With React Native's own, axios takes the path that it takes on a phone.
Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: NativeXMLHttpRequest });

const consoleMessages: string[] = [];
console.error = console.warn = (...values) => consoleMessages.push(format(...values));

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
