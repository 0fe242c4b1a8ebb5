export { type AdminSection, useAdminSections } from './model/useAdminSections';
