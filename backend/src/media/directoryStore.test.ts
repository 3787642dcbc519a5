import { createTestDirectory } from './testing/mediaTestServer';
import { defineStoreTests } from './testing/storeSuite';

defineStoreTests(createTestDirectory);
