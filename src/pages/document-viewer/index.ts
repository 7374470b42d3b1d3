export { DocumentDecisionScreen } from './DocumentDecisionScreen';
export { DocumentDetailsScreen } from './DocumentDetailsScreen';
export { DocumentScreen } from './DocumentScreen';
