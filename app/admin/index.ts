// The whole console is one download. As separate ones, their shared parts would join everyone's start-up bundle.
import { i18n } from '@/i18n';
import { admin } from '@/i18n/en/admin';

i18n.addResourceBundle('en', 'admin', admin);

export { default as AdminAnnounce } from './announce';
export { default as AdminAnnouncements } from './announcements';
export { default as AdminDealer } from './dealer';
export { default as AdminDealers } from './dealers';
export { default as AdminDeletions } from './deletions';
export { default as AdminImport } from './import';
export * from './learning';
export { default as AdminLog } from './log';
export { default as Admin } from './overview';
export { default as AdminProduct } from './product';
export { default as AdminProducts } from './products';
export * from './verification';
export * from './wording';
