// First, because uuid needs `crypto.getRandomValues` and Hermes has none.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { z } from 'zod';

import { App } from './src/App';

// Once a shape is in frequent use zod tries to compile it, which the page's CSP forbids and reports.
z.config({ jitless: true });

registerRootComponent(App);
