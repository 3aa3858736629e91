export { setup as default } from '@studio/server/test/templateDatabase';
