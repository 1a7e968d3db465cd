import { configureGlobal } from 'fast-check';
import { removeTemporaryDirectories } from './temporaryDirectories';

configureGlobal({ seed: 20270108, numRuns: 300 });

afterAll(removeTemporaryDirectories);
