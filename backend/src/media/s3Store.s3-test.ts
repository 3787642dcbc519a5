import { startSeaweedServer } from './testing/seaweedServer';
import { defineStoreTests } from './testing/storeSuite';

defineStoreTests(startSeaweedServer);
