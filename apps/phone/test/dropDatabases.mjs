export { teardown as default } from '@studio/server/test/templateDatabase';
