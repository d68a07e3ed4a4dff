export {createFakeOrganizeServices as createTestOrganizeServices} from '@/dev/features/organize';
