export { AttachButtons } from './AttachButtons';
