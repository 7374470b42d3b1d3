export { ensurePermission } from './ensure-permission';
