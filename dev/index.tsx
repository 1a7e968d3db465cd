import '@expo/metro-runtime';
import './browserPolyfills';
import './preview.css';
import { registerRootComponent } from 'expo';
import { Preview } from './Preview';
import { createPreviewEnvironment } from './previewEnvironment';

const environment = createPreviewEnvironment();

registerRootComponent(() => <Preview environment={environment} />);
