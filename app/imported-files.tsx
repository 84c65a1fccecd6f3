export { ImportedFilesScreen as default } from '@/components/ride-import/imported-files-screen';
